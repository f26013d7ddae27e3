import Papa from 'papaparse';

import { splitLines, type PastedLine } from './pastedList';

export interface TableRow extends PastedLine {
  /** Trimmed. Null if the line's quotes are malformed. */
  cells: string[] | null;
}

/** Splits pasted text into rows of cells, without blank rows and without empty columns. */
export function parseTable(pastedText: string): TableRow[] {
  const lines = splitLines(pastedText);
  const delimiter = detectDelimiter(lines);
  const rows = lines.map((line) => ({ ...line, cells: splitCells(line.text, delimiter) }));
  const filledIndexes = new Set(
    rows.flatMap(({ cells }) => (cells ?? []).flatMap((cell, index) => (cell ? [index] : []))),
  );
  return rows.map((row) => ({
    ...row,
    cells: row.cells && row.cells.filter((_, index) => filledIndexes.has(index)),
  }));
}

/** A tab if most lines have one. Otherwise the separator that comes first on most lines. */
function detectDelimiter(lines: PastedLine[]): string {
  const countLines = (pattern: RegExp): number =>
    lines.filter(({ text }) => pattern.test(text.trim())).length;
  if (countLines(/\t/) >= lines.length / 2) return '\t';
  return countLines(/^[^,]*;/) > countLines(/^[^;]*,/) ? ';' : ',';
}

function splitCells(text: string, delimiter: string): string[] | null {
  // Papa Parse recognizes a quoted cell only if no space surrounds its quotes.
  const line = text.replace(/^ | $/g, '').replace(/^([^",;]*[,;]|"[^"]*"[,;]) +"/, '$1"');
  const { data, errors } = Papa.parse<string[]>(line, { delimiter });
  if (errors.length === 0) return (data[0] ?? []).map((cell) => cell.trim());
  // A spreadsheet copies a cell that starts with a quotation mark without escaping it.
  const hasPairedQuotes = line.split('"').length % 2 === 1;
  return delimiter === '\t' && hasPairedQuotes ? line.split('\t').map((cell) => cell.trim()) : null;
}
