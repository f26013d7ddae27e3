import { formatEmbeddedText, formatNumber } from '../../../src/domain/formatting';

const MAX_ROW_COUNT = 5_000;
// A longer text gives a code that is too dense to scan from a team card.
const MAX_CODE_BYTES = 600;

export interface PastedLine {
  lineNumber: number;
  text: string;
}

export interface ParsedList<Item> {
  items: Item[];
  /** One message per refused line. */
  errors: string[];
}

/** A row to print, or the cause of its refusal. */
export type ParsedLine<Item> = { id: string; code: string; item: Item } | { cause: string };

/** The lines that are not blank, normalized so that ids which look equal compare as equal. */
export function splitLines(pastedText: string): PastedLine[] {
  return pastedText
    .normalize('NFC')
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(/[ \u00A0]+/g, ' ')
    .split(/\r\n|\r|\n/)
    .map((text, index) => ({ lineNumber: index + 1, text }))
    .filter(({ text }) => /[^\s,;"]/.test(text));
}

/** Applies `parseLine` and the rules that both lists share: row limit, code length, unique ids. */
export function parseLines<Line extends PastedLine, Item>(
  lines: Line[],
  parseLine: (line: Line) => ParsedLine<Item>,
): ParsedList<Item> {
  if (lines.length > MAX_ROW_COUNT) {
    const error = `This list has ${formatNumber(lines.length)} rows. The limit is ${formatNumber(MAX_ROW_COUNT)}.`;
    return { items: [], errors: [error] };
  }
  const list: ParsedList<Item> = { items: [], errors: [] };
  const lineNumberById = new Map<string, number>();
  for (const pastedLine of lines) {
    const { lineNumber } = pastedLine;
    const line = parseLine(pastedLine);
    const refuseLine = (cause: string): number => list.errors.push(`Line ${lineNumber}: ${cause}`);
    if ('cause' in line) {
      refuseLine(line.cause);
    } else if (lineNumberById.has(line.id)) {
      refuseLine(
        `the id “${formatEmbeddedText(line.id)}” is already on line ${lineNumberById.get(line.id)}.`,
      );
    } else if (new TextEncoder().encode(line.code).length > MAX_CODE_BYTES) {
      refuseLine(`too long for a code that scans well. The limit is ${MAX_CODE_BYTES} bytes.`);
    } else {
      lineNumberById.set(line.id, lineNumber);
      list.items.push(line.item);
    }
  }
  return list;
}
