import Papa from 'papaparse';

import {
  parseLines,
  splitLines,
  type ParsedLine,
  type ParsedList,
  type PastedLine,
} from './pastedList';
import type { Team } from '../../../src/domain/race';
import { buildTeamCode, parseScanCode } from '../../../src/domain/scanCode';

export interface TeamList extends ParsedList<Team> {
  /** The line that was skipped as a header. */
  headerLineNumber: number | undefined;
}

const ID_HEADING = /^(team[ _-]?)?(id|identifier|no\.?|nr\.?|number|bib|code|#)$/i;
const NAME_HEADING = /^(team[ _-]?)?name$|^team$/i;

export function parseTeamList(pastedText: string): TeamList {
  const lines = splitLines(pastedText);
  const delimiter = detectDelimiter(lines);
  const [firstLine, ...otherLines] = lines;
  const header = firstLine && isHeader(firstLine, otherLines, delimiter) ? firstLine : undefined;
  const [firstHeading = '', secondHeading = ''] =
    (header && splitCells(header.text, delimiter)) ?? [];
  const isNameFirst = NAME_HEADING.test(firstHeading) && ID_HEADING.test(secondHeading);

  const list = parseLines(header ? otherLines : lines, (text) => {
    const cells = splitCells(text, delimiter);
    if (!cells)
      return { cause: 'a quotation mark is not closed. Remove it, or double it inside quotes.' };
    if (cells.length > 2) {
      return {
        cause: `found ${cells.length} columns. Keep only the id and the name, and put a name with a separator in quotes.`,
      };
    }
    const [first = '', second = ''] = cells;
    return checkTeam(
      isNameFirst ? { teamId: second, teamName: first } : { teamId: first, teamName: second },
    );
  });
  return { ...list, headerLineNumber: header?.lineNumber };
}

function checkTeam(team: Team): ParsedLine<Team> {
  if (!team.teamId) return { cause: 'the team id is missing.' };
  if (!team.teamName)
    return {
      cause: 'the team name is missing. Separate id and name with a tab, comma or semicolon.',
    };
  if (team.teamId === 'PC') return { cause: 'the team id “PC” is reserved for control points.' };
  const code = buildTeamCode(team);
  const scan = parseScanCode(code);
  if (scan.kind !== 'team' || scan.teamId !== team.teamId || scan.teamName !== team.teamName) {
    return {
      cause:
        'the app would not read this row back exactly. Remove any “*” or “/” from the id, and any control character.',
    };
  }
  return { id: team.teamId, code, item: team };
}

/** A tab if there is one. Otherwise the separator that comes first on most lines, as names may hold the other. */
function detectDelimiter(lines: PastedLine[]): string {
  if (lines.some(({ text }) => text.trim().includes('\t'))) return '\t';
  const countLines = (pattern: RegExp): number =>
    lines.filter(({ text }) => pattern.test(text)).length;
  return countLines(/^[^,]*;/) > countLines(/^[^;]*,/) ? ';' : ',';
}

/** Trimmed cells, without empty columns. Null if the quotes are malformed. */
function splitCells(text: string, delimiter: string): string[] | null {
  const line = text.replaceAll(`${delimiter} "`, `${delimiter}"`).replace(/^[ \uFEFF]+| +$/g, '');
  const { data, errors } = Papa.parse<string[]>(line, { delimiter });
  const cells = (data[0] ?? []).map((cell) => cell.trim());
  if (errors.length > 0) return null;
  const filledCells = cells.filter(Boolean);
  return filledCells.length > 1 ? filledCells : cells.slice(0, 2);
}

/** Known headings, or, for any language, a line with no digit above ids that all have one. */
function isHeader(firstLine: PastedLine, otherLines: PastedLine[], delimiter: string): boolean {
  const cells = splitCells(firstLine.text, delimiter) ?? [];
  if (!cells[0] || !cells[1]) return false;
  if (cells.some((cell) => ID_HEADING.test(cell)) && cells.some((cell) => NAME_HEADING.test(cell)))
    return true;
  const hasNumericId = ({ text }: PastedLine): boolean => /\d/.test(text.split(delimiter)[0] ?? '');
  return otherLines.length > 0 && !/\d/.test(firstLine.text) && otherLines.every(hasNumericId);
}
