import * as fc from 'fast-check';

import { RaceFixture } from '../../../test/support/raceFixture';
import { PresentationTracker } from '../../domain/presentationTracker';
import { parseScanCode } from '../../domain/scanCode';

const FRAME_INTERVAL_MS = 33;

const scanText = fc.constantFrom(
  ...['A', ' A ', 'B', 'C', 'Río|;#*%', '山頂', 'Test', 'teste'].map((id) => `##PC**${id}##`),
  '##001**Red Foxes##',
  'https://example.org',
);

function defineCommand(weight: number, type: string, fields = {}) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), ...fields }) };
}

const anyCommand = fc.oneof(
  defineCommand(30, 'scan', {
    texts: fc.array(scanText, { minLength: 1, maxLength: 2 }),
    frameCount: fc.integer({ min: 1, max: 5 }),
  }),
  defineCommand(16, 'skipTime', {
    durationMs: fc.oneof(fc.constantFrom(59_967, 59_968), fc.integer({ min: 1, max: 7_200_000 })),
  }),
  defineCommand(3, 'moveClock', {
    offsetMs: fc.constantFrom(-600_000, -5_001, -5_000, 3_000, 5_000, 5_001, 600_000),
  }),
  defineCommand(3, 'correctClock'),
  defineCommand(1, 'disableAutoTime'),
  defineCommand(3, 'reboot'),
  defineCommand(4, 'restart'),
  defineCommand(5, 'failWrite'),
  defineCommand(2, 'finish'),
  defineCommand(4, 'deleteRace'),
  defineCommand(6, 'register'),
);

export const anyCommands = fc
  .array(anyCommand, { minLength: 10, maxLength: 60, size: 'max' })
  .map((commands) => [{ type: 'register' }, ...commands]);

/** The rules of the specification, written without the code under test. */
class RaceModel {
  state: 'none' | 'active' | 'finished' = 'none';
  passages: { pcId: string; readAt: number }[] = [];
  /** The wall clock's error at the baseline; null with no baseline or after a reboot. */
  baselineOffsetMs: number | null = null;
  isWriteFailing = false;

  predictScan(scan, { wallTimeMs, autoTime }, offsetMs: number) {
    if (this.state !== 'active') return 'raceInactive';
    const driftMs = offsetMs - (this.baselineOffsetMs ?? offsetMs);
    if (autoTime === false || Math.abs(driftMs) > 5_000) return 'clockBlocked';
    const latest = this.passages.findLast(({ pcId }) => pcId === scan.pcId);
    if (latest && Math.abs(wallTimeMs - latest.readAt) <= 60_000) return 'duplicate';
    if (!this.attemptWrite()) return 'saveFailed';
    if (scan.kind === 'test') return 'testPassed';
    this.passages.push({ pcId: scan.pcId, readAt: wallTimeMs });
    this.baselineOffsetMs = offsetMs;
    return 'recorded';
  }

  attemptWrite() {
    const isSuccess = !this.isWriteFailing;
    this.isWriteFailing = false;
    return isSuccess;
  }

  applyTransition(from: RaceModel['state'], to: RaceModel['state']) {
    if (this.state !== from || !this.attemptWrite()) return false;
    this.state = to;
    return true;
  }
}

/**
 * Runs `commands` on the real operations and on the model. Each returned step holds the stored
 * tables before and after its command, the scan outcomes, and what the model predicted.
 */
export async function runRace(commands) {
  const race = new RaceFixture();
  const model = new RaceModel();
  const presentations = new PresentationTracker();
  const { clock } = race;
  const ignoreFailure = () => undefined;
  await race.service.loadRace();

  // Frames are not awaited, so operations overlap as they do in a burst.
  function scanFrames({ texts, frameCount }) {
    const scans = [];
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
      for (const text of texts) {
        const sample = clock.readSample();
        const scan = parseScanCode(text);
        if (presentations.extendPresentation(text, sample.uptimeMs)) continue;
        presentations.startPresentation(text, sample.uptimeMs);
        if (scan.kind !== 'pc' && scan.kind !== 'test') continue;
        const expectedKind = model.predictScan(scan, sample, clock.state.offsetMs);
        const pendingOutcome = race.service.recordScan(scan, sample);
        scans.push(pendingOutcome.then((outcome) => ({ scan, outcome, expectedKind })));
      }
      clock.skipTime(FRAME_INTERVAL_MS);
    }
    return Promise.all(scans);
  }

  const handlers = {
    skipTime: ({ durationMs }) => clock.skipTime(durationMs),
    moveClock: ({ offsetMs }) => clock.moveWallClock(offsetMs),
    correctClock: () => Object.assign(clock.state, { offsetMs: 0, autoTime: true }),
    disableAutoTime: () => Object.assign(clock.state, { autoTime: false }),
    reboot() {
      clock.reboot();
      model.baselineOffsetMs = null;
      return handlers.restart();
    },
    restart() {
      presentations.endPresentations();
      return race.restartApp();
    },
    failWrite() {
      model.isWriteFailing = true;
      race.disk.failNextCommit();
    },
    register() {
      if (model.applyTransition('none', 'active')) {
        model.baselineOffsetMs = clock.state.autoTime ? clock.state.offsetMs : null;
      }
      return race.registerTeam().catch(ignoreFailure);
    },
    finish() {
      model.applyTransition('active', 'finished');
      return race.finishRace().catch(ignoreFailure);
    },
    deleteRace() {
      if (model.applyTransition('finished', 'none')) model.passages = [];
      return race.service.deleteRace().catch(ignoreFailure);
    },
  };

  const steps = [];
  let before = await race.readRaceTables();
  for (const command of commands) {
    const scans = command.type === 'scan' ? await scanFrames(command) : [];
    await handlers[command.type]?.(command);
    const after = await race.readRaceTables();
    const expected = { state: model.state, passages: [...model.passages] };
    steps.push({ command, scans, before, after, expected, snapshot: race.snapshot });
    before = after;
  }
  race.disk.dropConnection();
  return steps;
}
