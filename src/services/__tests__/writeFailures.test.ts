import { RaceFixture, START_TIME } from '../../../test/support/raceFixture';

interface Write {
  prepare: (race: RaceFixture) => Promise<unknown>;
  /** Resolves to true if the operation reported success. */
  attemptWrite: (race: RaceFixture) => Promise<boolean>;
}

const convertToSuccessFlag = (operation: Promise<void>) =>
  operation.then(
    () => true,
    () => false,
  );

const WRITES: Record<string, Write> = {
  'schema creation': {
    prepare: async () => undefined,
    attemptWrite: (race) => convertToSuccessFlag(race.service.loadRace()),
  },
  registration: {
    prepare: (race) => race.service.loadRace(),
    attemptWrite: (race) => convertToSuccessFlag(race.registerTeam()),
  },
  passage: {
    prepare: (race) => race.startRace(2),
    attemptWrite: async (race) => (await race.scanControlPoint('PC 03')).kind === 'recorded',
  },
  'Test read': {
    prepare: (race) => race.startRace(2),
    attemptWrite: async (race) => (await race.scanTestCode()).kind === 'testPassed',
  },
  finish: {
    prepare: (race) => race.startRace(2),
    attemptWrite: (race) => convertToSuccessFlag(race.finishRace()),
  },
  'New race': {
    prepare: (race) => race.startRace(2).then(() => race.finishRace()),
    attemptWrite: (race) => convertToSuccessFlag(race.service.deleteRace()),
  },
  'notice dismissal': {
    prepare: (race) => race.service.loadRace(),
    attemptWrite: (race) => convertToSuccessFlag(race.service.dismissClockNotice()),
  },
};

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));

async function prepareRace(write: Write) {
  const race = new RaceFixture();
  await write.prepare(race);
  return race;
}

async function dumpDatabase({ disk }: RaceFixture) {
  const tables = await disk.queryRows("SELECT name FROM sqlite_master WHERE type = 'table'");
  return Promise.all(tables.map(({ name }) => disk.queryRows(`SELECT * FROM ${name}`)));
}

/** Yields one failed attempt for each statement of `write`, up to and including COMMIT. */
async function* failEachStatement(write: Write, shouldRollbackFail: boolean) {
  let failedSource = '';
  for (let failingIndex = 0; failedSource !== 'COMMIT'; failingIndex += 1) {
    const race = await prepareRace(write);
    const before = { dump: await dumpDatabase(race), snapshot: race.snapshot };
    let statementIndex = 0;
    race.disk.beforeStatement = (source) => {
      if (statementIndex++ === failingIndex) failedSource = source;
      else if (source !== 'ROLLBACK' || !shouldRollbackFail) return;
      throw new Error(`Injected error in ${source}`);
    };
    const isSuccess = await write.attemptWrite(race);
    if (statementIndex <= failingIndex)
      throw new Error(`Expected a COMMIT, but the write ended after ${statementIndex} statements`);
    race.disk.beforeStatement = () => undefined;
    yield { race, before, isSuccess };
  }
}

describe.each(Object.entries(WRITES))('%s', (_, write) => {
  describe.each([
    ['with each statement failing in turn', false],
    ['with ROLLBACK failing too', true],
  ])('%s', (_, shouldRollbackFail) => {
    test('leaves the database unchanged', async () => {
      for await (const { race, before } of failEachStatement(write, shouldRollbackFail)) {
        expect(await dumpDatabase(race)).toEqual(before.dump);
      }
    });

    test('reports no success', async () => {
      for await (const failure of failEachStatement(write, shouldRollbackFail)) {
        expect(failure.isSuccess).toBe(false);
        expect(failure.race.snapshot).toEqual(failure.before.snapshot);
      }
    });

    test('works on the next attempt', async () => {
      for await (const { race } of failEachStatement(write, shouldRollbackFail)) {
        expect(await write.attemptWrite(race)).toBe(true);
      }
    });
  });
});

test('a COMMIT that succeeds but reports an error is not stored twice', async () => {
  const race = await prepareRace(WRITES.passage);
  race.disk.afterStatement = (source) => {
    if (source === 'COMMIT') throw new Error('Injected error after COMMIT');
  };
  await race.scanControlPoint('PC 03');
  race.disk.afterStatement = () => undefined;

  expect((await race.scanControlPoint('PC 03')).kind).toBe('duplicate');
  expect(race.snapshot.race.passageCount).toBe(3);
});

test('a process killed before COMMIT leaves neither the passage nor the counter', async () => {
  const race = await prepareRace(WRITES.passage);
  race.disk.beforeStatement = (source) => {
    if (source === 'COMMIT') race.disk.dropConnection();
  };
  await race.scanControlPoint('PC 03');
  await race.restartApp();

  expect(await race.readPcIds()).toEqual(['PC 01', 'PC 02']);
  expect(race.snapshot.race.passageCount).toBe(2);
});

test('the Test code fails on a database that cannot be written', async () => {
  const race = await prepareRace(WRITES['Test read']);
  await race.disk.queryRows('PRAGMA query_only = ON');

  expect(await race.scanTestCode()).toEqual({ kind: 'saveFailed', pcId: null });
});
