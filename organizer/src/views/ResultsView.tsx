import { format } from 'date-fns/format';
import { useMemo, useState, type ReactElement } from 'react';
import { IoDownloadOutline, IoFlagOutline, IoTrashOutline } from 'react-icons/io5';

import { ClearDialog } from '../components/ClearDialog';
import { CodeField } from '../components/CodeField';
import { EventSummary } from '../components/EventSummary';
import { NeededList } from '../components/NeededList';
import { NoticeBanner } from '../components/NoticeBanner';
import { TeamTable } from '../components/TeamTable';
import { WebcamPanel } from '../components/WebcamPanel';
import type { RaceEventControl } from '../hooks/useRaceEvent';
import { buildCsv } from '../results/csv';
import { buildNotice } from '../results/notices';
import { buildTeamRows, type PrintedLists, type TeamRow } from '../results/teamRows';

interface Props extends RaceEventControl {
  lists: PrintedLists;
  onClear: (includesPrintSetup: boolean) => void;
}

export function ResultsView({
  event,
  outcome,
  submitCode,
  changeEvent,
  lists,
  onClear,
}: Props): ReactElement {
  const rows = useMemo(() => buildTeamRows(event, lists), [event, lists]);
  const [isClearOpen, setIsClearOpen] = useState(false);

  return (
    <main className="two-columns">
      <div className="column sticky">
        <WebcamPanel onCode={submitCode} />
        <CodeField onCode={submitCode} />
        <NoticeBanner notice={outcome && buildNotice(outcome, event, rows)} />
        <NeededList event={event} rows={rows} changeEvent={changeEvent} />
      </div>
      <div className="column">
        <EventSummary
          rows={rows}
          isCheckInOpen={event.isCheckInOpen}
          onCheckInChange={(isCheckInOpen) =>
            changeEvent((current) => ({ ...current, isCheckInOpen }))
          }
        />
        <div className="toolbar">
          <h2>Teams</h2>
          <button onClick={() => setIsClearOpen(true)}>
            <IoTrashOutline aria-hidden /> Clear event
          </button>
          <button
            className="primary"
            disabled={rows.length === 0}
            onClick={() => downloadCsv(rows)}
          >
            <IoDownloadOutline aria-hidden /> Export CSV
          </button>
        </div>
        {rows.length > 0 ? (
          <TeamTable rows={rows} changeEvent={changeEvent} />
        ) : (
          <div className="card empty">
            <span className="tile success">
              <IoFlagOutline aria-hidden />
            </span>
            <h3>No teams yet</h3>
            <p className="supporting">
              At check-in, scan the Verification code on each team’s phone. At the finish, scan its
              result and then its verification code.
            </p>
          </div>
        )}
      </div>
      {isClearOpen && (
        <ClearDialog
          teamCount={rows.length}
          onConfirm={onClear}
          onClose={() => setIsClearOpen(false)}
        />
      )}
    </main>
  );
}

function downloadCsv(rows: TeamRow[]): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([buildCsv(rows)], { type: 'text/csv;charset=utf-8' }));
  link.download = `trailstamp-results-${format(Date.now(), 'yyyy-MM-dd-HHmm')}.csv`;
  link.click();
  URL.revokeObjectURL(link.href);
}
