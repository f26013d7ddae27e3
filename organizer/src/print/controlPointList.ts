import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { buildControlPointCode, parseScanCode } from '../../../src/domain/scanCode';

import { parseLines, splitLines, type ParsedLine, type ParsedList } from './pastedList';

export interface ControlPoint {
  name: string;
  /** Empty if suffixes are off. */
  suffix: string;
  /** The name and the suffix: what the code holds and the app records. */
  pcId: string;
}

// No look-alikes (0/O, 1/I/L, 2/Z, 5/S, 6/G, 8/B), and no vowels, which could spell words.
const SUFFIX_ALPHABET = 'CDFHJKMNPQRTVWXY3479';
const SUFFIX_LENGTH = 4;

/** `suffixSecret` is hex, or null for no suffixes. The same secret and name give the same suffix. */
export function parseControlPointList(
  pastedText: string,
  suffixSecret: string | null,
): ParsedList<ControlPoint> {
  return parseLines(splitLines(pastedText), ({ text }): ParsedLine<ControlPoint> => {
    const name = removeCsvSyntax(text);
    const scan = parseScanCode(buildControlPointCode(name));
    if (name.includes('\t'))
      return { cause: 'found several columns. Keep one control point per line.' };
    if (scan.kind === 'test')
      return { cause: `“${name}” is never recorded. The Test sign is printed for you.` };
    if (scan.kind !== 'pc' || scan.pcId !== name) {
      return {
        cause: 'the app would not read this id back exactly. Remove any control character.',
      };
    }
    const suffix = suffixSecret === null ? '' : deriveSuffix(name, suffixSecret);
    const pcId = suffix ? `${name} ${suffix}` : name;
    return { id: name, code: buildControlPointCode(pcId), item: { name, suffix, pcId } };
  });
}

/** A column that was saved as CSV can have trailing separators, and quotes around its cells. */
function removeCsvSyntax(text: string): string {
  const cell = text.replace(/[\s,;]+$/, '').trim();
  return /^"([^"]|"")*"$/.test(cell) ? cell.slice(1, -1).replaceAll('""', '"').trim() : cell;
}

function deriveSuffix(name: string, suffixSecret: string): string {
  const bytes = hmac(sha256, hexToBytes(suffixSecret), utf8ToBytes(name)).slice(0, SUFFIX_LENGTH);
  return Array.from(bytes, (byte) => SUFFIX_ALPHABET[byte % SUFFIX_ALPHABET.length]).join('');
}
