import * as fc from 'fast-check';

import { START_TIME } from '../../../test/support/raceFixture';
import { parseResultPayload } from '../../domain/resultPayload';

import { anyCommands, runRace } from './raceModel';

const RUN_OPTIONS = { seed: 20270313, numRuns: 500 };

// Every property sees the same seeded races, so each race runs once.
const stepsByCommands = new Map();

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));

function getSteps(commands) {
  const key = JSON.stringify(commands);
  if (!stepsByCommands.has(key)) stepsByCommands.set(key, runRace(commands));
  return stepsByCommands.get(key);
}

function assertEachStep(assertStep) {
  const property = fc.asyncProperty(anyCommands, async (commands) => {
    (await getSteps(commands)).forEach(assertStep);
  });
  return fc.assert(property, RUN_OPTIONS);
}

function convertPassageRows(rows) {
  return rows.map((row) => ({ pcId: row.pc_id, readAt: row.read_at }));
}

test('the races reach every scan outcome and every race state', async () => {
  const coveredKinds = new Set();
  await assertEachStep(({ scans, expected }) => {
    coveredKinds.add(expected.state);
    scans.forEach(({ outcome }) => coveredKinds.add(outcome.kind));
  });

  expect([...coveredKinds].sort().join(' ')).toBe(
    'active clockBlocked duplicate finished none raceInactive recorded saveFailed testPassed',
  );
});

test('each scan has the outcome that the model predicts', () =>
  assertEachStep(({ scans }) => {
    for (const { outcome, expectedKind } of scans) expect(outcome.kind).toBe(expectedKind);
  }));

test('the stored state and passages equal the model', () =>
  assertEachStep(({ after, expected }) => {
    const state = after.race[0]?.state ?? 'none';

    expect({ state, passages: convertPassageRows(after.passage) }).toEqual(expected);
  }));

test('each passage announced as recorded is stored exactly once, and nothing else is', () =>
  assertEachStep(({ command, scans, before, after }) => {
    if (command.type === 'deleteRace') return;
    const announced = scans
      .filter(({ outcome }) => outcome.kind === 'recorded')
      .map(({ outcome: { passage } }) => ({ pcId: passage.pcId, readAt: passage.readAt }));

    expect(convertPassageRows(after.passage)).toEqual([
      ...convertPassageRows(before.passage),
      ...announced,
    ]);
  }));

test('seq runs from 1 to the counter', () =>
  assertEachStep(({ after }) => {
    const length = after.race[0]?.passage_count ?? 0;

    expect(after.passage.map(({ seq }) => seq)).toEqual(
      Array.from({ length }, (_, index) => index + 1),
    );
  }));

test('the snapshot shows the stored count and last passage', () =>
  assertEachStep(({ after, snapshot }) => {
    expect(snapshot.race?.passageCount).toBe(after.race[0]?.passage_count);
    expect(snapshot.lastPassage?.readAt).toBe(after.passage.at(-1)?.read_at);
  }));

test('Test reads leave the race and its passages unchanged', () =>
  assertEachStep(({ scans, before, after }) => {
    const hasOnlyTestReads = scans.length > 0 && scans.every(({ scan }) => scan.kind === 'test');
    if (hasOnlyTestReads) expect(after).toEqual(before);
  }));

test('only New race changes a finished race', () =>
  assertEachStep(({ command, before, after }) => {
    const wasFinished = before.race[0]?.state === 'finished';
    if (wasFinished && command.type !== 'deleteRace') expect(after).toEqual(before);
  }));

test('the result decodes to the stored passages', () =>
  assertEachStep(({ after }) => {
    if (after.race[0]?.state !== 'finished') return;

    expect(parseResultPayload(after.race[0].result_payload).passages).toEqual(
      convertPassageRows(after.passage),
    );
  }));
