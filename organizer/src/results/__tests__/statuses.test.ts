import { buildTeamCodes } from '../../../../test/support/teamCodes';
import { chooseKey, chooseResult, discardSignature } from '../raceEvent';

import { readIntoNewEvent } from './eventFixture';

let team;
let secondPhone;
let forgery;

beforeAll(async () => {
  team = await buildTeamCodes();
  secondPhone = await buildTeamCodes({ passageCount: 2 });
  forgery = await buildTeamCodes({ passageCount: 9, deviceSession: team.deviceSession });
});

test.each([
  ['a key', 'Checked in', () => [team.key]],
  ['a result', 'Needs verification code', () => [team.key, team.payload]],
  ['key, result and SIG', 'Verified', () => [team.key, team.payload, team.signature]],
  ['a SIG before its result', 'Verified', () => [team.key, team.signature, team.payload]],
  [
    'codes with a BOM and spaces',
    'Verified',
    () => [team.key, team.payload, team.signature].map((text) => `\uFEFF ${text} \r\n`),
  ],
  ['a result and SIG without a key', 'Checksum matches', () => [team.payload, team.signature]],
  ['an edited result', 'Altered', () => [team.payload.replace('PC 02', 'PC 09'), team.signature]],
  [
    'edited clock flags',
    'Altered',
    () => [team.payload, team.signature.replace('**OK**', '**RF**')],
  ],
  [
    'a recomputed checksum with the original SIG',
    'Altered',
    () => [team.key, forgery.payload, team.signature],
  ],
  [
    'a forgery that is signed again',
    'Different phone',
    () => [team.key, forgery.payload, forgery.signature],
  ],
  [
    'a valid SIG after an invalid one',
    'Verified',
    () => [team.key, team.payload, team.signature.replace('**OK**', '**RF**'), team.signature],
  ],
  ['a second key', 'Conflict', () => [team.key, secondPhone.key]],
  ['a second result', 'Conflict', () => [team.payload, team.signature, secondPhone.payload]],
])('%s gives "%s"', async (_, expected, listCodes) => {
  expect((await readIntoNewEvent(...listCodes())).statuses).toEqual([expected]);
});

test('a result asks for its verification code', async () => {
  expect((await readIntoNewEvent(team.payload)).notice.title).toBe(
    'Now scan the verification code',
  );
});

test.each(['key', 'payload', 'signature'])('a repeated %s changes nothing', async (name) => {
  const fixture = await readIntoNewEvent(team.key, team.payload, team.signature);
  const eventBefore = fixture.event;
  await fixture.readCodes(team[name]);

  expect(fixture.event).toBe(eventBefore);
  expect(fixture.notice).toMatchObject({
    label: 'Already read · 001 – Red Foxes',
    title: 'Verified',
  });
});

test('a SIG that pairs with nothing says so and changes no row', async () => {
  const fixture = await readIntoNewEvent(team.key, team.payload);
  const rowsBefore = fixture.rows;
  await fixture.readCodes(secondPhone.signature);

  expect(fixture.rows).toEqual(rowsBefore);
  expect(fixture.notice.detail).toContain('pairs with no result');
});

test('discarding an edited copy of a SIG keeps the original', async () => {
  const fixture = await readIntoNewEvent(
    team.signature,
    team.signature.replace('**OK**', '**RF**'),
  );
  fixture.event = discardSignature(fixture.event, fixture.event.signatures[1]);
  await fixture.readCodes(team.payload);

  expect(fixture.statuses).toEqual(['Checksum matches']);
});

test('an invalid SIG for a verified result is not announced as verified', async () => {
  const fixture = await readIntoNewEvent(team.key, team.payload, team.signature);
  await fixture.readCodes(team.signature.replace('**OK**', '**RF**'));

  expect(fixture.statuses).toEqual(['Verified']);
  expect(fixture.notice.tone).toBe('error');
});

test.each([
  ['##001**Red Foxes##', 'This is a printed race code'],
  ['##RES**001**cut short##', 'Not a result or verification code'],
  ['https://example.org', 'Not a result or verification code'],
])('%s is refused with "%s"', async (text, expected) => {
  const fixture = await readIntoNewEvent(text);

  expect(fixture.notice.title).toBe(expected);
  expect(fixture.rows).toEqual([]);
});

describe('check-in', () => {
  test('closes at the first result, so a later key does not count', async () => {
    const fixture = await readIntoNewEvent(team.payload, team.signature, team.key);

    expect(fixture.notice.title).toBe('Check-in is closed');
    expect(fixture.statuses).toEqual(['Checksum matches']);
  });

  test('accepts a key after it is reopened, with a warning if the result came first', async () => {
    const fixture = await readIntoNewEvent(team.payload, team.signature);
    fixture.event = { ...fixture.event, isCheckInOpen: true };
    await fixture.readCodes(team.key);

    expect(fixture.rows).toMatchObject([
      { status: 'verified', warnings: ['Checked in after its result was read'] },
    ]);
  });
});

describe('a conflict', () => {
  async function chooseSecondResult() {
    const fixture = await readIntoNewEvent(
      team.payload,
      team.signature,
      secondPhone.payload,
      secondPhone.signature,
    );
    fixture.event = chooseResult(fixture.event, fixture.event.results[1]);
    return fixture;
  }

  test('of results shows the chosen one and keeps both', async () => {
    const [row] = (await chooseSecondResult()).rows;

    expect(row.result.passages).toHaveLength(2);
    expect(row.results).toHaveLength(2);
  });

  test('reopens for a third result', async () => {
    const fixture = await (await chooseSecondResult()).readCodes(forgery.payload);

    expect(fixture.statuses).toEqual(['Conflict']);
  });

  test.each([
    [0, 'Verified'],
    [1, 'Different phone'],
  ])('of keys verifies against chosen key %i as "%s"', async (keyIndex, expected) => {
    const fixture = await readIntoNewEvent(team.key, secondPhone.key, team.payload, team.signature);
    fixture.event = chooseKey(fixture.event, fixture.event.keys[keyIndex]);

    expect(fixture.statuses).toEqual([expected]);
  });
});

describe('warnings', () => {
  async function readWarnings(options, course = []) {
    const { payload, signature } = await buildTeamCodes(options);
    const fixture = await readIntoNewEvent(payload, signature);
    fixture.lists.course = new Set(course);
    return fixture.rows[0].warnings;
  }

  test('name each clock flag', async () => {
    expect(await readWarnings({ clockFlags: 'R2,RF,CF' })).toEqual([
      'The phone was restarted before passage 2 (PC 02)',
      'The phone was restarted before the finish',
      'The clock check failed at the finish',
    ]);
  });

  test('name times that run backwards', async () => {
    const passages = [
      { pcId: 'A', readAt: 5_000 },
      { pcId: 'B', readAt: 4_000 },
    ];

    expect(await readWarnings({ passages, finishedAt: 3_000 })).toEqual([
      'Time runs backwards at passage 2 (B)',
      'Time runs backwards at the finish',
    ]);
  });

  test('name a control point that is not on the printed course', async () => {
    expect(await readWarnings({}, ['PC 01', 'PC 02 K7QD', 'PC 03'])).toEqual([
      'Not on the printed course: PC 02',
    ]);
  });
});
