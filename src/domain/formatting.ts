import { format } from 'date-fns/format';

const MAX_EMBEDDED_LENGTH = 60;
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC\u202B\u202E]/;
const LEFT_TO_RIGHT_MARK = '\u200E';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Local time, such as `08:42:17`. */
export function formatLocalTime(epochMs: number): string {
  return format(epochMs, 'HH:mm:ss');
}

/** Local date, such as `Sat 13 Mar`. */
export function formatDay(epochMs: number): string {
  return format(epochMs, 'EEE d MMM');
}

/** The difference of two times as displayed, in whole seconds: `+42:13` or `+1:36:35`. */
export function formatSplit(fromEpochMs: number, toEpochMs: number): string {
  const signedSeconds = Math.floor(toEpochMs / 1000) - Math.floor(fromEpochMs / 1000);
  const { hours, minutes, seconds } = splitSeconds(Math.abs(signedSeconds));
  const leadingUnits = hours > 0 ? `${hours}:${padUnit(minutes)}` : minutes;
  return `${signedSeconds < 0 ? '−' : '+'}${leadingUnits}:${padUnit(seconds)}`;
}

/** The two largest units of a duration, unsigned: `6 s`, `10 min` or `1 h 5 min`. */
export function formatShortDuration(durationMs: number): string {
  const { hours, minutes, seconds } = splitSeconds(Math.round(Math.abs(durationMs) / 1000));
  const units = hours > 0 ? [`${hours} h`, `${minutes} min`] : [`${minutes} min`, `${seconds} s`];
  return units.filter((unit) => !unit.startsWith('0')).join(' ') || '0 s';
}

/** `1 passage`, `1,500 passages`. `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatNumber(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/**
 * Prepares an id or name for use inside a sentence: truncates it to `MAX_EMBEDDED_LENGTH` code
 * points, and isolates right-to-left text so that it cannot reorder the words around it.
 */
export function formatEmbeddedText(text: string): string {
  const codePoints = [...text];
  const truncatedText =
    codePoints.length > MAX_EMBEDDED_LENGTH
      ? `${codePoints.slice(0, MAX_EMBEDDED_LENGTH).join('').trimEnd()}…`
      : text;
  return RIGHT_TO_LEFT_CHARACTER.test(truncatedText)
    ? `${LEFT_TO_RIGHT_MARK}${FIRST_STRONG_ISOLATE}${truncatedText}${POP_DIRECTIONAL_ISOLATE}`
    : truncatedText;
}

export function formatTeam(teamId: string, teamName: string): string {
  return `${formatEmbeddedText(teamId)} – ${formatEmbeddedText(teamName)}`;
}

function splitSeconds(totalSeconds: number): { hours: number; minutes: number; seconds: number } {
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}

function padUnit(value: number): string {
  return String(value).padStart(2, '0');
}
