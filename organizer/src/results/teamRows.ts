import { parseResultPayload, type ParsedResult } from '../../../src/domain/resultPayload';

import { EventIndex, type Verdict } from './eventIndex';
import { listRescanTeamIds } from './neededCodes';
import {
  getEffectiveCandidate,
  sharesFirstPart,
  type CheckInKey,
  type RaceEvent,
  type StoredResult,
} from './raceEvent';
import { listClockWarnings, listCourseWarnings, listTimeWarnings } from './warnings';

export type TeamStatus = Verdict['status'] | 'checkedIn' | 'conflict';

export interface ResultView extends ParsedResult {
  stored: StoredResult;
  status: Verdict['status'];
  /** True if its `SIG` code has another checksum, and so may come from another phone. */
  isPairedByKey: boolean;
  warnings: string[];
}

export interface TeamRow {
  teamId: string;
  /** Empty for a team that has no result and is not on the printed list. */
  teamName: string;
  status: TeamStatus;
  keys: CheckInKey[];
  results: ResultView[];
  /** The only or the chosen one of `results`. */
  result: ResultView | undefined;
  needsSignature: boolean;
  warnings: string[];
}

export interface PrintedLists {
  teamNames: Map<string, string>;
  course: Set<string>;
}

const teamIdCollator = new Intl.Collator('en', { numeric: true });

/** One row per team, ordered by team id. */
export function buildTeamRows(event: RaceEvent, lists: PrintedLists): TeamRow[] {
  const index = new EventIndex(event);
  const rescanTeamIds = listRescanTeamIds(event);
  const teamIds = index.listTeamIds().sort(teamIdCollator.compare);
  return teamIds.map((teamId) =>
    buildTeamRow(index, teamId, lists, rescanTeamIds.includes(teamId)),
  );
}

function buildTeamRow(
  index: EventIndex,
  teamId: string,
  lists: PrintedLists,
  needsRescan: boolean,
): TeamRow {
  const keys = index.listKeys(teamId);
  const results = index
    .listResults(teamId)
    .filter(
      (stored, resultIndex, all) =>
        !all.slice(resultIndex + 1).some((later) => supersedesResult(later, stored)),
    )
    .map((stored) => buildResultView(stored, index.getVerdict(stored), lists.course));

  const key = getEffectiveCandidate(keys);
  const effectiveResult = getEffectiveCandidate(results.map(({ stored }) => stored));
  const result = results.find(({ stored }) => stored === effectiveResult);
  const hasConflict = (keys.length > 1 && !key) || (results.length > 1 && !result);

  const warnings = [
    keys.length > 1 && `${keys.length} different keys were read at check-in`,
    results.length > 1 && `${results.length} different results were read`,
    needsRescan && 'Its parts did not verify and have not been scanned again',
    key && result && key.readAt > result.stored.readAt && 'Checked in after its result was read',
    ...(result?.warnings ?? []),
  ];
  return {
    teamId,
    teamName: (result ?? results[0])?.teamName ?? lists.teamNames.get(teamId) ?? '',
    status: hasConflict ? 'conflict' : (result?.status ?? 'checkedIn'),
    keys,
    results,
    result,
    needsSignature: (result ? [result] : results).some((view) => view.status === 'needsSignature'),
    warnings: warnings.filter((warning) => typeof warning === 'string'),
  };
}

function supersedesResult(later: StoredResult, earlier: StoredResult): boolean {
  return earlier.validSignatures.length === 0 && sharesFirstPart(later, earlier);
}

function buildResultView(stored: StoredResult, verdict: Verdict, course: Set<string>): ResultView {
  const result = parseResultPayload(stored.payload);
  if (!result) throw new Error(`The stored payload of team ${stored.teamId} is malformed`);
  // The flags of a code that failed verification cannot be trusted.
  const clockFlags = verdict.status === 'altered' ? undefined : verdict.signature?.clockFlags;
  const warnings = [
    ...listClockWarnings(clockFlags ?? 'OK', result.passages),
    ...listTimeWarnings(result),
    ...listCourseWarnings(result.passages, course),
  ];
  const isPairedByKey = (verdict.signature ?? result).checksum !== result.checksum;
  return { ...result, stored, status: verdict.status, isPairedByKey, warnings };
}
