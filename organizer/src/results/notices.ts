import { formatEmbeddedText, formatTeam } from '../../../src/domain/formatting';
import type { ResultPart } from '../../../src/domain/resultParts';
import type { Tone } from '../../../src/theme/palettes';

import type { RaceEvent } from './raceEvent';
import type { ReadOutcome } from './readOutcome';
import { STATUSES } from './statuses';
import type { TeamRow } from './teamRows';

export interface Notice {
  tone: Tone;
  label: string;
  title: string;
  detail: string;
}

const MAX_LISTED_PARTS = 8;
const listFormat = new Intl.ListFormat('en-GB');

const FIXED_NOTICES = {
  rescanNeeded: {
    tone: 'warning',
    label: 'Parts discarded',
    title: 'Scan every part again',
    detail:
      'The parts did not verify. They may come from two phones, so show one phone, starting at part 1.',
  },
  signatureUnpaired: {
    tone: 'warning',
    label: 'Verification code',
    title: 'Now scan the result code',
    detail: 'This code pairs with no result yet. It is kept, and no row has changed.',
  },
  notStored: {
    tone: 'error',
    label: 'Not stored',
    title: 'Could not save – try again',
    detail: 'Nothing has changed. Export the CSV, free some disk space, then repeat the last step.',
  },
  raceCode: {
    tone: 'warning',
    label: 'Not read',
    title: 'This is a printed race code',
    detail: 'Scan the team’s phone: Verification code at check-in, or its result at the finish.',
  },
  unreadable: {
    tone: 'error',
    label: 'Not read',
    title: 'Not a result or verification code',
    detail:
      'The text is incomplete or comes from another app. With a USB scanner, check its keyboard layout.',
  },
} satisfies Record<string, Notice>;

/** Describes the latest read in terms of the present `event` and `rows`. */
export function buildNotice(outcome: ReadOutcome, event: RaceEvent, rows: TeamRow[]): Notice {
  switch (outcome.kind) {
    case 'accepted':
    case 'repeated':
      return buildTeamNotice(outcome.teamId, rows, outcome.kind === 'repeated');
    case 'partsMissing':
      return {
        tone: 'warning',
        label: 'Result in parts',
        title: describeMissingParts(event.pendingParts, outcome.partCount),
        detail: outcome.hasReplacedParts
          ? 'This is another phone. The unfinished parts read before it were discarded.'
          : 'Ask the team to swipe through every part.',
      };
    case 'checkInClosed':
      return {
        tone: 'error',
        label: describeTeam(outcome.teamId),
        title: 'Check-in is closed',
        detail: 'This key does not count. To accept it, reopen check-in and scan it again.',
      };
    case 'signatureIgnored':
      return {
        tone: 'error',
        label: describeTeam(outcome.teamId),
        title: 'A different verification code is on file',
        detail: 'This one was not used, and no row has changed.',
      };
    default:
      return FIXED_NOTICES[outcome.kind];
  }
}

/** Such as "Part 2 of 3 missing" or "Parts 1 and 2 of 3 missing". */
export function describeMissingParts(pendingParts: ResultPart[], partCount: number): string {
  const readNumbers = pendingParts
    .filter((part) => part.partCount === partCount)
    .map((part) => part.partNumber);
  const missingNumbers = Array.from({ length: partCount }, (_, index) => index + 1).filter(
    (partNumber) => !readNumbers.includes(partNumber),
  );
  if (missingNumbers.length > MAX_LISTED_PARTS) {
    return `${missingNumbers.length} of ${partCount} parts missing, starting with part ${missingNumbers[0]}`;
  }
  const noun = missingNumbers.length === 1 ? 'Part' : 'Parts';
  return `${noun} ${listFormat.format(missingNumbers.map(String))} of ${partCount} missing`;
}

export function describeTeam(teamId: string, teamName?: string): string {
  return teamName ? formatTeam(teamId, teamName) : `Team ${formatEmbeddedText(teamId)}`;
}

function buildTeamNotice(teamId: string, rows: TeamRow[], isRepeated: boolean): Notice {
  const row = rows.find((candidate) => candidate.teamId === teamId);
  const label = `${isRepeated ? 'Already read · ' : ''}${describeTeam(teamId, row?.teamName)}`;
  const status = STATUSES[row?.status ?? 'needsSignature'];
  if (row?.needsSignature) {
    const detail =
      row.status === 'conflict' ? status.description : 'It is the second tab of the result.';
    return { tone: 'warning', label, title: 'Now scan the verification code', detail };
  }
  const hint = row?.result?.isPairedByKey
    ? ' If you have not scanned this phone’s verification code, scan it now.'
    : '';
  return { tone: status.tone, label, title: status.label, detail: status.description + hint };
}
