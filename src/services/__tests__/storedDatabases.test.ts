import { readFileSync } from 'node:fs';

import { FakeDisk } from '../../../test/fakes/fakeDisk';
import { RaceFixture, START_TIME } from '../../../test/support/raceFixture';
import { verifyWithReference } from '../../../test/support/referenceVerifier';
import { NewerSchemaError } from '../storage/migrations';

const PAGE_SIZE = 4096;
const USER_VERSION_OFFSET = 60;
const STORED_PASSAGES = [
  { pcId: 'PC 01', readAt: START_TIME + 600_000 },
  { pcId: 'Río 2', readAt: START_TIME + 1_200_000 },
  { pcId: '山頂 | 3', readAt: START_TIME + 1_890_000 },
];

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));

function readFixture(name: string) {
  return readFileSync(`test/fixtures/${name}.db`);
}

function createRace(bytes: Uint8Array) {
  return new RaceFixture('android', new FakeDisk(new Uint8Array(bytes)));
}

describe.each(['schema-1-active', 'schema-1-finished'])('%s', (name) => {
  test('opens with its team and every passage', async () => {
    const race = createRace(readFixture(name));

    expect(await race.service.listPassages(10)).toMatchObject(STORED_PASSAGES);
    expect(race.snapshot).toMatchObject({
      race: { teamId: '012', teamName: 'Equipe São João 🦊', passageCount: 3 },
      lastPassage: { seq: 3, bootCount: 42 },
      isClockNoticeDismissed: true,
    });
  });

  test('gives a result that verifies with its stored key', async () => {
    const race = createRace(readFixture(name));
    await race.service.finishRace({ ...race.clock.readSample(), bootCount: 43 });
    const { resultPayload, signatureCode } = race.snapshot.race;

    expect(verifyWithReference([resultPayload], signatureCode)).toMatchObject({
      passages: STORED_PASSAGES,
      publicKey: '272bcc2077af1a6a9e488bcb3b8d02abd1c605a8c955b8a81cf0dd4ef9a6f1e6',
      clockFlags: expect.stringMatching(/^R3/),
      isChecksumValid: true,
      isSignatureValid: true,
    });
  });
});

test('the active race continues with the next sequence number', async () => {
  const race = createRace(readFixture('schema-1-active'));

  expect(await race.scanControlPoint('PC 04')).toMatchObject({ passage: { seq: 4 } });
});

test('the finished race refuses scans', async () => {
  const race = createRace(readFixture('schema-1-finished'));

  expect((await race.scanControlPoint('PC 04')).kind).toBe('raceInactive');
});

describe.each([
  [
    'from a newer version',
    NewerSchemaError,
    (bytes) => bytes.writeUInt32BE(2, USER_VERSION_OFFSET),
  ],
  ['with its version erased', /exists/, (bytes) => bytes.writeUInt32BE(0, USER_VERSION_OFFSET)],
  ['with a damaged header', /not a database/, (bytes) => bytes.fill(7, 0, 16)],
  [
    'with a damaged page',
    /integrity_check|malformed/,
    (bytes) => bytes.fill(7, 5 * PAGE_SIZE, 6 * PAGE_SIZE),
  ],
])('a database %s', (_, expectedError, alterBytes) => {
  const bytes = readFixture('schema-1-active');
  alterBytes(bytes);

  test('fails to open', async () => {
    await expect(createRace(bytes).service.loadRace()).rejects.toThrow(expectedError);
  });

  test('is left untouched', async () => {
    const race = createRace(bytes);
    await Promise.allSettled([race.registerTeam(), race.scanControlPoint('PC 04')]);

    expect(bytes.equals(race.disk.readBytes())).toBe(true);
  });
});

test.each([
  ['synchronous', 2],
  ['foreign_keys', 1],
])('a connection has PRAGMA %s = %i', async (name, expected) => {
  const race = new RaceFixture();
  await race.service.loadRace();

  expect(await race.disk.queryRows(`PRAGMA ${name}`)).toEqual([{ [name]: expected }]);
});
