import { detectReboot, evaluateClock, type ClockBaseline, type ClockSample } from './clock';
import { getPassageBaseline, type Passage } from './race';

export type ClockFlag =
  | { kind: 'rebootBeforePassage'; seq: number }
  | { kind: 'rebootBeforeFinish' }
  | { kind: 'checkFailedAtFinish' };

/** Builds the `clockFlags` field of the `SIG` code. `passages` must be in `seq` order. */
export function buildClockFlags(
  registrationBaseline: ClockBaseline | null,
  passages: Passage[],
  finishSample: ClockSample,
): string {
  const flags: string[] = [];
  let baseline = registrationBaseline;
  for (const passage of passages) {
    const current = getPassageBaseline(passage);
    if (baseline && detectReboot(current, baseline)) flags.push(`R${passage.seq}`);
    baseline = current;
  }
  const finishClock = evaluateClock(finishSample, baseline);
  if (finishClock.hasRebooted) flags.push('RF');
  if (!finishClock.ok) flags.push('CF');
  return flags.join(',') || 'OK';
}

/** `clockFlags` must come from `buildClockFlags` or `parseSignatureCode`. */
export function parseClockFlags(clockFlags: string): ClockFlag[] {
  if (clockFlags === 'OK') return [];
  return clockFlags.split(',').map((flag) => {
    if (flag === 'RF') return { kind: 'rebootBeforeFinish' };
    if (flag === 'CF') return { kind: 'checkFailedAtFinish' };
    return { kind: 'rebootBeforePassage', seq: Number(flag.slice(1)) };
  });
}
