import { format } from 'date-fns/format';
import Papa from 'papaparse';

import { STATUSES } from './statuses';
import type { ResultView, TeamRow } from './teamRows';

type Cell = string | number;

const COLUMNS = [
  'team_id',
  'team_name',
  'status',
  'warnings',
  'result_number',
  'result_status',
  'finished_at',
  'seq',
  'control_point',
  'read_at',
  'split_ms',
];
// Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
const BYTE_ORDER_MARK = '\uFEFF';
// Where the list separator is a semicolon, Excel also starts a cell after one, or after a newline.
const FORMULA_START = /(^|[;\r\n])(?=[\s"]*[=+\-@])/g;

/** One row per passage. A team with no passages has one row, and an open conflict has all its results. */
export function buildCsv(rows: TeamRow[]): string {
  const data = rows
    .flatMap(listTeamRecords)
    .map((record) => COLUMNS.map((_, index) => neutralizeFormula(record[index] ?? '')));
  return BYTE_ORDER_MARK + Papa.unparse({ fields: COLUMNS, data });
}

function listTeamRecords(row: TeamRow): Cell[][] {
  const buildTeamCells = (result?: ResultView): Cell[] => [
    row.teamId,
    result?.teamName ?? row.teamName,
    STATUSES[row.status].label,
    [...new Set([...row.warnings, ...(result?.warnings ?? [])])].join(' | '),
  ];
  if (row.results.length === 0) return [buildTeamCells()];

  return (row.result ? [row.result] : row.results).flatMap((result) => {
    const resultCells = [
      ...buildTeamCells(result),
      row.results.indexOf(result) + 1,
      STATUSES[result.status].label,
      formatIsoTime(result.finishedAt),
    ];
    if (result.passages.length === 0) return [resultCells];
    return result.passages.map(({ pcId, readAt }, index) => {
      const previous = result.passages[index - 1];
      const splitMs = previous ? readAt - previous.readAt : '';
      return [...resultCells, index + 1, pcId, formatIsoTime(readAt), splitMs];
    });
  });
}

function neutralizeFormula(cell: Cell): Cell {
  return typeof cell === 'string' ? cell.replace(FORMULA_START, "$1'") : cell;
}

function formatIsoTime(epochMs: number): string {
  return format(epochMs, "yyyy-MM-dd'T'HH:mm:ss.SSSxxx");
}
