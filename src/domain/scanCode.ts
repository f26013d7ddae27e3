import type { Team } from './race';
import { parseResultPart } from './resultParts';
import { parseResultPayload } from './resultPayload';
import { parsePublicKeyCode, parseSignatureCode } from './verificationCodes';

export type ControlPointScan = { kind: 'pc'; pcId: string } | { kind: 'test' };

export type ScanResult = ({ kind: 'team' } & Team) | ControlPointScan | { kind: 'invalid' };

const CONTROL_POINT_PATTERN = /^##PC\*\*(.+)##$/;
const TEAM_PATTERN = /^##(.+?)\*\*(.+)##$/;
const TEST_ID_PATTERN = /^teste?$/i;
// SQLite bindings truncate text at NUL, and a lone surrogate has no UTF-8 encoding.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;
const OUTPUT_PARSERS = [
  parseResultPayload,
  parseResultPart,
  parsePublicKeyCode,
  parseSignatureCode,
];

export const TEST_CODE = buildControlPointCode('Test');

/** The fields are not escaped: check the code with `parseScanCode` before printing it. */
export function buildTeamCode({ teamId, teamName }: Team): string {
  return `##${teamId}**${teamName}##`;
}

export function buildControlPointCode(pcId: string): string {
  return `##PC**${pcId}##`;
}

export function parseScanCode(scannedText: string): ScanResult {
  const text = scannedText.trim();
  if (UNSTORABLE_CHARACTER.test(text)) return { kind: 'invalid' };

  const [pcId] = matchTrimmedGroups(CONTROL_POINT_PATTERN, text);
  if (pcId) return TEST_ID_PATTERN.test(pcId) ? { kind: 'test' } : { kind: 'pc', pcId };

  const [teamId, teamName] = matchTrimmedGroups(TEAM_PATTERN, text);
  if (!teamId || !teamName || teamId === 'PC' || isAppOutput(text)) return { kind: 'invalid' };
  return { kind: 'team', teamId, teamName };
}

function matchTrimmedGroups(pattern: RegExp, text: string): string[] {
  const groups = pattern.exec(text)?.slice(1) ?? [];
  return groups.map((group) => group.trim());
}

/** The codes that the app displays also match `TEAM_PATTERN`. */
function isAppOutput(text: string): boolean {
  return OUTPUT_PARSERS.some((parseOutput) => parseOutput(text) !== null);
}
