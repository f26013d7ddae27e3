export interface ClockBaseline {
  /** Epoch milliseconds, an integer. */
  wallTimeMs: number;
  /** Milliseconds since boot, including sleep. */
  uptimeMs: number;
  /** Null where the platform does not expose it (iOS). */
  bootCount: number | null;
}

/** A setting is null where the platform does not expose it. */
export interface ClockSample extends ClockBaseline {
  autoTime: boolean | null;
  autoZone: boolean | null;
}

export interface ClockState {
  autoTime: boolean | null;
  autoZone: boolean | null;
  /** Wall-clock delta minus uptime delta, in milliseconds. Positive if the clock moved forward. */
  monotonicDrift: number;
  hasRebooted: boolean;
  ok: boolean;
}

const MAX_DRIFT_MS = 5_000;

export function evaluateClock(sample: ClockSample, baseline: ClockBaseline | null): ClockState {
  const hasRebooted = baseline !== null && detectReboot(sample, baseline);
  const monotonicDrift =
    baseline === null || hasRebooted ? 0 : getBootTime(sample) - getBootTime(baseline);
  return {
    autoTime: sample.autoTime,
    autoZone: sample.autoZone,
    monotonicDrift,
    hasRebooted,
    ok: !hasDisabledSetting(sample) && Math.abs(monotonicDrift) <= MAX_DRIFT_MS,
  };
}

export function hasDisabledSetting(settings: Pick<ClockSample, 'autoTime' | 'autoZone'>): boolean {
  return settings.autoTime === false || settings.autoZone === false;
}

export function detectReboot(current: ClockBaseline, baseline: ClockBaseline): boolean {
  if (current.uptimeMs < baseline.uptimeMs) return true;
  if (current.bootCount !== null && baseline.bootCount !== null) {
    return current.bootCount !== baseline.bootCount;
  }
  // Without a boot count, a boot time after the baseline is the only remaining evidence.
  return getBootTime(current) >= baseline.wallTimeMs;
}

/** A manually set clock is no baseline: enabling automatic time would then count as drift. */
export function getRegistrationBaseline(sample: ClockSample): ClockBaseline | null {
  const { wallTimeMs, uptimeMs, bootCount, autoTime } = sample;
  return autoTime === false ? null : { wallTimeMs, uptimeMs, bootCount };
}

function getBootTime({ wallTimeMs, uptimeMs }: ClockBaseline): number {
  return wallTimeMs - uptimeMs;
}
