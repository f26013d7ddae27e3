import { buildNotice } from '../notices';
import { EMPTY_EVENT } from '../raceEvent';
import { readCode } from '../readCode';
import { STATUSES } from '../statuses';
import { buildTeamRows } from '../teamRows';

/** Reads codes as the page does, and reports what the page would show. */
export class EventFixture {
  event = EMPTY_EVENT;
  lists = { teamNames: new Map<string, string>(), course: new Set<string>() };
  notice;
  /** Every status that any row has had. */
  seenStatuses = new Set<string>();
  private readCount = 0;

  get rows() {
    return buildTeamRows(this.event, this.lists);
  }

  get statuses() {
    return this.rows.map((row) => STATUSES[row.status].label);
  }

  async readCodes(...texts: string[]) {
    for (const text of texts) {
      const { event, outcome } = await readCode(this.event, text, (this.readCount += 1));
      this.event = event;
      this.notice = buildNotice(outcome, event, this.rows);
      this.statuses.forEach((status) => this.seenStatuses.add(status));
    }
    return this;
  }
}

export function readIntoNewEvent(...texts: string[]) {
  return new EventFixture().readCodes(...texts);
}
