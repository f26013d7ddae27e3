import { parseClockFlags, type ClockFlag } from '../../../src/domain/clockFlags';
import { formatEmbeddedText } from '../../../src/domain/formatting';
import type { RaceResult, ResultPassage } from '../../../src/domain/resultPayload';

const MAX_LISTED_IDS = 5;

export function listClockWarnings(clockFlags: string, passages: ResultPassage[]): string[] {
  return parseClockFlags(clockFlags).map((flag) => describeClockFlag(flag, passages));
}

export function listTimeWarnings({ passages, finishedAt }: RaceResult): string[] {
  const warnings: string[] = [];
  let previousTime = -Infinity;
  for (const [index, { readAt }] of passages.entries()) {
    if (readAt < previousTime) {
      warnings.push(`Time runs backwards at ${describePassage(index + 1, passages)}`);
    }
    previousTime = readAt;
  }
  if (finishedAt < previousTime) warnings.push('Time runs backwards at the finish');
  return warnings;
}

/** An empty `course` means that no control points were entered, so nothing is checked. */
export function listCourseWarnings(passages: ResultPassage[], course: Set<string>): string[] {
  const unknownIds = [...new Set(passages.map(({ pcId }) => pcId).filter((id) => !course.has(id)))];
  if (course.size === 0 || unknownIds.length === 0) return [];
  const listedIds = unknownIds.slice(0, MAX_LISTED_IDS).map(formatEmbeddedText).join(', ');
  const unlistedCount = unknownIds.length - MAX_LISTED_IDS;
  return [
    `Not on the printed course: ${listedIds}${unlistedCount > 0 ? ` and ${unlistedCount} more` : ''}`,
  ];
}

function describeClockFlag(flag: ClockFlag, passages: ResultPassage[]): string {
  switch (flag.kind) {
    case 'rebootBeforePassage':
      return `The phone was restarted before ${describePassage(flag.seq, passages)}`;
    case 'rebootBeforeFinish':
      return 'The phone was restarted before the finish';
    case 'checkFailedAtFinish':
      return 'The clock check failed at the finish';
  }
}

function describePassage(seq: number, passages: ResultPassage[]): string {
  const passage = passages[seq - 1];
  return passage ? `passage ${seq} (${formatEmbeddedText(passage.pcId)})` : `passage ${seq}`;
}
