import type { ClockSample } from '../../src/domain/clock';
import type { ClockService } from '../../src/services/types';

export interface FakeClockState {
  platform: 'android' | 'ios';
  autoTime: boolean;
  autoZone: boolean;
  bootCount: number;
  /** True time of the last boot, in epoch milliseconds. */
  bootedAt: number;
  /** Added to `Date.now()` to give the true time. */
  skippedMs: number;
  /** Error of the wall clock against the true time. */
  offsetMs: number;
}

// Without a boot count, a forward jump larger than the uptime looks like a reboot.
const INITIAL_UPTIME_MS = 20 * 3_600_000;
const REBOOT_DURATION_MS = 90_000;

/** A phone clock that runs with `Date.now()` and can skip time, be moved, and reboot. */
export class FakeClock implements ClockService {
  state: FakeClockState;

  constructor(platform: FakeClockState['platform']) {
    this.state = {
      platform,
      autoTime: true,
      autoZone: true,
      bootCount: 41,
      bootedAt: Date.now() - INITIAL_UPTIME_MS,
      skippedMs: 0,
      offsetMs: 0,
    };
  }

  readonly readSample = (): ClockSample => {
    const { platform, autoTime, autoZone, bootCount, bootedAt, skippedMs, offsetMs } = this.state;
    const trueTimeMs = Date.now() + skippedMs;
    const times = { wallTimeMs: trueTimeMs + offsetMs, uptimeMs: trueTimeMs - bootedAt };
    return platform === 'android'
      ? { ...times, bootCount, autoTime, autoZone }
      : { ...times, bootCount: null, autoTime: null, autoZone: null };
  };

  /** Advances the wall clock and the uptime together. */
  skipTime(durationMs: number): void {
    this.state.skippedMs += durationMs;
  }

  /** Changes the wall clock only. */
  moveWallClock(offsetMs: number): void {
    this.state.offsetMs += offsetMs;
  }

  reboot(): void {
    this.skipTime(REBOOT_DURATION_MS);
    this.state.bootedAt = Date.now() + this.state.skippedMs - REBOOT_DURATION_MS / 2;
    this.state.bootCount += 1;
  }
}
