import { MINUTE_MS, RaceFixture, RED_FOXES, START_TIME } from '../../../test/support/raceFixture';
import { parseSignatureCode } from '../../domain/verificationCodes';

let race: RaceFixture;

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  race = new RaceFixture();
});

async function scanAfter(durationMs: number, pcId: string) {
  race.clock.skipTime(durationMs);
  return (await race.scanControlPoint(pcId)).kind;
}

describe('a repeated control point', () => {
  beforeEach(async () => {
    await race.registerTeam();
    await race.scanControlPoint('A');
  });

  test('is a duplicate after 60,000 ms', async () => {
    expect(await scanAfter(60_000, 'A')).toBe('duplicate');
  });

  test('is recorded after 60,001 ms', async () => {
    expect(await scanAfter(60_001, 'A')).toBe('recorded');
  });

  test('is a duplicate with another control point between', async () => {
    await scanAfter(1_000, 'B');

    expect(await scanAfter(1_000, 'A')).toBe('duplicate');
  });

  test('is a duplicate after a restart', async () => {
    await race.restartApp();

    expect(await scanAfter(1_000, 'A')).toBe('duplicate');
  });

  test('is compared with its latest passage', async () => {
    await scanAfter(2 * MINUTE_MS, 'A');

    expect(await scanAfter(1_000, 'A')).toBe('duplicate');
  });

  test('does not extend the window when it is ignored', async () => {
    await scanAfter(40_000, 'A');

    expect(await scanAfter(40_000, 'A')).toBe('recorded');
  });

  test('is a duplicate when a later passage has an earlier time', async () => {
    race.clock.reboot();
    race.clock.moveWallClock(-10 * MINUTE_MS);
    await race.scanControlPoint('B');

    expect(await scanAfter(9 * MINUTE_MS, 'A')).toBe('duplicate');
  });

  test('is matched case-sensitively', async () => {
    expect(await scanAfter(1_000, 'a')).toBe('recorded');
  });
});

describe('the clock baseline', () => {
  test('is the registration before the first passage', async () => {
    await race.registerTeam();
    await race.restartApp();
    race.clock.moveWallClock(5_001);

    expect(await scanAfter(0, 'A')).toBe('clockBlocked');
  });

  test('is absent if automatic time was off at registration', async () => {
    race.clock.state.autoTime = false;
    await race.registerTeam();
    await race.restartApp();
    race.clock.state.autoTime = true;
    race.clock.moveWallClock(10 * MINUTE_MS);

    expect(await scanAfter(0, 'A')).toBe('recorded');
  });

  test('moves to each passage', async () => {
    await race.registerTeam();
    race.clock.moveWallClock(4_000);
    await race.scanControlPoint('A');
    race.clock.moveWallClock(4_000);

    expect(await scanAfter(0, 'B')).toBe('recorded');
  });

  test('does not move to a Test read', async () => {
    await race.registerTeam();
    race.clock.moveWallClock(4_000);
    await race.scanTestCode();
    race.clock.moveWallClock(4_000);

    expect(await scanAfter(0, 'A')).toBe('clockBlocked');
  });
});

describe('the Test code', () => {
  test('commits a new probe row on each read', async () => {
    await race.registerTeam();
    await race.scanTestCode();
    await race.scanTestCode();
    await race.restartApp();

    expect(await race.disk.queryRows('SELECT * FROM write_probe')).toHaveLength(2);
  });

  test('leaves the race and its passages unchanged', async () => {
    await race.startRace(2);
    const tablesBefore = await race.readRaceTables();
    await race.scanTestCode();

    expect(await race.readRaceTables()).toEqual(tablesBefore);
  });
});

describe('the clock flags', () => {
  async function finishAndGetFlags() {
    await race.finishRace();
    return parseSignatureCode(race.snapshot.race.signatureCode).clockFlags;
  }

  test('are OK for an undisturbed race', async () => {
    await race.startRace(2);

    expect(await finishAndGetFlags()).toBe('OK');
  });

  test.each(['android', 'ios'])('list each reboot on %s', async (platform) => {
    race = new RaceFixture(platform);
    await race.registerTeam();
    race.clock.reboot();
    await race.scanControlPoint('A');
    await race.scanControlPoint('B');
    race.clock.reboot();
    await race.scanControlPoint('C');
    race.clock.reboot();

    expect(await finishAndGetFlags()).toBe('R1,R3,RF');
  });

  test('end with CF if the check fails at the finish', async () => {
    await race.startRace(1);
    race.clock.reboot();
    race.clock.state.autoZone = false;

    expect(await finishAndGetFlags()).toBe('RF,CF');
  });
});

describe('the race state', () => {
  test('ignores a second registration', async () => {
    await Promise.all([race.registerTeam(), race.registerTeam({ teamId: '2', teamName: 'B' })]);

    expect(race.snapshot.race).toMatchObject(RED_FOXES);
  });

  test('keeps the first result after a second finish', async () => {
    await race.startRace(1);
    await race.finishRace();
    const tablesBefore = await race.readRaceTables();
    race.clock.skipTime(MINUTE_MS);
    await race.finishRace();

    expect(await race.readRaceTables()).toEqual(tablesBefore);
  });

  test('refuses a scan that is queued behind the finish', async () => {
    await race.startRace(1);
    const [, outcome] = await Promise.all([race.finishRace(), race.scanControlPoint('B')]);

    expect(outcome.kind).toBe('raceInactive');
  });

  test('cannot be deleted while active', async () => {
    await race.startRace(1);
    await race.service.deleteRace();

    expect(await race.readPcIds()).toEqual(['PC 01']);
  });
});

test('an id that looks like SQL or a number is stored as text', async () => {
  const pcIds = ["'); DROP TABLE passage; --", '007', '1e3'];
  await race.registerTeam();
  for (const pcId of pcIds) await race.scanControlPoint(pcId);

  expect(await race.readPcIds()).toEqual(pcIds);
});
