export interface ResultPart {
  /** 1..partCount. */
  partNumber: number;
  partCount: number;
  slice: string;
}

const MAX_SINGLE_CODE_LENGTH = 2_000;
// Shorter than a single code, because dense codes need many more camera frames to decode.
const MAX_SLICE_LENGTH = 1_100;
const PART_PATTERN = /^##RES([1-9]\d{0,3})\/([1-9]\d{0,3})\*\*(.+)$/;

/** Returns the text of each QR code. */
export function splitResultPayload(payload: string): string[] {
  if (payload.length <= MAX_SINGLE_CODE_LENGTH) return [payload];
  const slices: string[] = [];
  let remainder = payload;
  while (remainder.length > MAX_SLICE_LENGTH) {
    const separatorIndex = remainder.lastIndexOf(';', MAX_SLICE_LENGTH - 1);
    const sliceLength = separatorIndex === -1 ? MAX_SLICE_LENGTH : separatorIndex + 1;
    slices.push(remainder.slice(0, sliceLength));
    remainder = remainder.slice(sliceLength);
  }
  slices.push(remainder);
  return slices.map((slice, index) => `##RES${index + 1}/${slices.length}**${slice}`);
}

/** Accepts trimmed text: a slice that was cut at the limit gets its trailing spaces back. */
export function parseResultPart(text: string): ResultPart | null {
  const match = PART_PATTERN.exec(text);
  if (!match) return null;
  const [partNumber, partCount, slice = ''] = [Number(match[1]), Number(match[2]), match[3]];
  if (partNumber > partCount) return null;
  const isCutAtLimit = partNumber < partCount && !slice.includes(';');
  return { partNumber, partCount, slice: isCutAtLimit ? slice.padEnd(MAX_SLICE_LENGTH) : slice };
}

/** Returns the payload, or null unless `parts` holds each part of one result once, in any order. */
export function joinResultParts(parts: ResultPart[]): string | null {
  const sortedParts = [...parts].sort((left, right) => left.partNumber - right.partNumber);
  const isComplete =
    parts.length > 0 &&
    sortedParts.every(
      (part, index) => part.partNumber === index + 1 && part.partCount === parts.length,
    );
  return isComplete ? sortedParts.map((part) => part.slice).join('') : null;
}
