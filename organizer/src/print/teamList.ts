import type { Team } from '../../../src/domain/race';
import { buildTeamCode, parseScanCode } from '../../../src/domain/scanCode';

import { parseLines, type ParsedLine, type ParsedList } from './pastedList';
import { parseTable, type TableRow } from './table';

export interface TeamList extends ParsedList<Team> {
  /** The line that was skipped as a header. */
  headerLineNumber: number | undefined;
}

interface Columns {
  idIndex: number;
  nameIndex: number;
  columnCount: number;
}

const ID_HEADING = /^((team|bib|start|race)[ _-]?)?(id|identifier|no\.?|nr\.?|number|bib|code|#)$/i;
const NAME_HEADING = /^(team[ _-]?)?name$/i;
const TEAM_HEADING = /^team$/i;

export function parseTeamList(pastedText: string): TeamList {
  const rows = parseTable(pastedText);
  const [firstRow, ...otherRows] = rows;
  const header = firstRow && isHeader(firstRow, otherRows) ? firstRow : undefined;
  const teamRows = header ? otherRows : rows;
  const columns = findColumns(header?.cells ?? [], teamRows);
  const list = parseLines(teamRows, (row) => parseTeamRow(row, columns));
  return { ...list, headerLineNumber: header?.lineNumber };
}

/** A known heading or, for any language, a row without digits above a column of numbers. */
function isHeader({ cells, text }: TableRow, otherRows: TableRow[]): boolean {
  if (!cells || cells.filter(Boolean).length < 2 || /\d/.test(text)) return false;
  const hasKnownHeading = cells.some((cell) => ID_HEADING.test(cell) || NAME_HEADING.test(cell));
  return hasKnownHeading || cells.some((_, index) => isNumberColumn(otherRows, index));
}

/** Further columns are allowed only if the headings name both the id and the name. */
function findColumns(headings: string[], rows: TableRow[]): Columns {
  const findHeading = (pattern: RegExp): number => headings.findIndex((cell) => pattern.test(cell));
  const idIndex = findHeading(ID_HEADING);
  const nameIndex = [NAME_HEADING, TEAM_HEADING].map(findHeading).find((index) => index !== -1);
  if (idIndex !== -1 && nameIndex !== undefined) {
    return { idIndex, nameIndex, columnCount: headings.length };
  }
  const hasDigitInFirstColumn = rows.every(({ cells }) => /\d/.test(cells?.[0] ?? ''));
  const isNameFirst = idIndex === 1 || (isNumberColumn(rows, 1) && !hasDigitInFirstColumn);
  return { idIndex: isNameFirst ? 1 : 0, nameIndex: isNameFirst ? 0 : 1, columnCount: 2 };
}

/** True if most cells are numbers such as `001` or `A-12`. */
function isNumberColumn(rows: TableRow[], index: number): boolean {
  const numberRows = rows.filter(({ cells }) => /^[A-Z]{0,3}-?\d+$/.test(cells?.[index] ?? ''));
  return numberRows.length > rows.length / 2;
}

function parseTeamRow({ cells }: TableRow, columns: Columns): ParsedLine<Team> {
  if (!cells)
    return { cause: 'a quotation mark is not closed. Remove it, or double it inside quotes.' };
  const columnCount = cells.findLastIndex(Boolean) + 1;
  if (columnCount > columns.columnCount) {
    return {
      cause: `found ${columnCount} columns. Keep only the id and the name, and put a name with a separator in quotes.`,
    };
  }
  const team = { teamId: cells[columns.idIndex] ?? '', teamName: cells[columns.nameIndex] ?? '' };
  if (!team.teamId) return { cause: 'the team id is missing.' };
  if (/[\t,;]/.test(team.teamId))
    return { cause: 'this line uses another separator than the others.' };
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
