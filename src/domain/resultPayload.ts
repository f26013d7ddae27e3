import { escapeField, unescapeField } from './escaping';
import type { Passage, Team } from './race';

export type ResultPassage = Pick<Passage, 'pcId' | 'readAt'>;

export interface RaceResult extends Team {
  finishedAt: number;
  /** In `seq` order. */
  passages: ResultPassage[];
}

export interface ParsedResult extends RaceResult {
  checksum: string;
}

/** Resolves to the SHA-256 digest of the UTF-8 bytes of `text`, in lower-case hex. */
export type ComputeSha256 = (text: string) => Promise<string>;

// Times have at most 15 digits, so each one is within the range of `Date`.
const PAYLOAD_PATTERN =
  /^##RES\*\*([^*]+)\*\*([^*]+)\*\*(\d{1,15})\*\*([^*]*)\*\*([0-9a-f]{64})##$/;
const PASSAGE_PATTERN = /^([^|]+)\|(\d{1,15})$/;

export async function buildResultPayload(
  result: RaceResult,
  deviceSession: string,
  computeSha256: ComputeSha256,
): Promise<{ payload: string; checksum: string }> {
  const teamId = escapeField(result.teamId);
  const teamName = escapeField(result.teamName);
  const passages = result.passages
    .map(({ pcId, readAt }) => `${escapeField(pcId)}|${readAt}`)
    .join(';');
  const prefix = `##RES**${teamId}**${teamName}**${result.finishedAt}**${passages}**`;
  const checksum = await computeSha256(prefix + deviceSession);
  return { payload: `${prefix}${checksum}##`, checksum };
}

/** Returns null if `payload` is not a well-formed result. Does not verify the checksum. */
export function parseResultPayload(payload: string): ParsedResult | null {
  const match = PAYLOAD_PATTERN.exec(payload);
  if (!match) return null;
  const [, escapedId = '', escapedName = '', finishedAt, passageField, checksum = ''] = match;
  const teamId = unescapeField(escapedId);
  const teamName = unescapeField(escapedName);
  const passages = passageField ? passageField.split(';').map(parsePassage) : [];
  if (teamId === null || teamName === null) return null;
  if (!passages.every((passage) => passage !== null)) return null;
  return { teamId, teamName, finishedAt: Number(finishedAt), passages, checksum };
}

function parsePassage(entry: string): ResultPassage | null {
  const [, escapedId, readAt] = PASSAGE_PATTERN.exec(entry) ?? [];
  const pcId = escapedId ? unescapeField(escapedId) : null;
  return pcId === null ? null : { pcId, readAt: Number(readAt) };
}
