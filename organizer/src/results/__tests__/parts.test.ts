import * as fc from 'fast-check';

import { buildTeamCodes } from '../../../../test/support/teamCodes';

import { readIntoNewEvent } from './eventFixture';

let foxes;
let herons;
let mixedParts;

beforeAll(async () => {
  foxes = await buildTeamCodes({ passageCount: 150 });
  herons = await buildTeamCodes({ teamId: '002', teamName: 'Blue Herons', passageCount: 150 });
  mixedParts = [foxes.parts[0], herons.parts[1], foxes.parts[2]];
});

test('parts verify in any order', async () => {
  const [first, second, third] = foxes.parts;
  const fixture = await readIntoNewEvent(foxes.key, third, first, second, foxes.signature);

  expect(fixture.statuses).toEqual(['Verified']);
});

test.each([
  [[0, 2], 'Part 2 of 3 missing'],
  [[2, 2], 'Parts 1 and 2 of 3 missing'],
])('parts at indexes %j give "%s"', async (indexes, expected) => {
  const fixture = await readIntoNewEvent(...indexes.map((index) => foxes.parts[index]));

  expect(fixture.notice.title).toBe(expected);
});

test('a part that is repeated after the join changes nothing', async () => {
  const fixture = await readIntoNewEvent(...foxes.parts);
  const eventBefore = fixture.event;

  expect((await fixture.readCodes(foxes.parts[2])).event).toBe(eventBefore);
});

test("a verified team's part does not mix into the next result", async () => {
  const fixture = await readIntoNewEvent(...foxes.parts, foxes.signature);
  await fixture.readCodes(herons.parts[0], herons.parts[1], foxes.parts[2]);

  expect(fixture.event.pendingParts).toHaveLength(2);
});

test('another first part starts a new result', async () => {
  const fixture = await readIntoNewEvent(
    foxes.parts[0],
    foxes.parts[1],
    ...herons.parts,
    herons.signature,
  );

  expect(fixture.rows).toMatchObject([{ teamId: '002', status: 'checksumMatches' }]);
});

test('a first failure discards the parts and asks for a rescan', async () => {
  const fixture = await readIntoNewEvent(foxes.key, ...mixedParts, foxes.signature);

  expect(fixture.notice.title).toBe('Scan every part again');
  expect(fixture.statuses).toEqual(['Checked in']);
});

test('a rescan after a mix-up verifies', async () => {
  const fixture = await readIntoNewEvent(foxes.key, ...mixedParts, foxes.signature, ...foxes.parts);

  expect(fixture.statuses).toEqual(['Verified']);
});

test('a second, different mix-up asks for another rescan', async () => {
  const fixture = await readIntoNewEvent(foxes.key, ...mixedParts, foxes.signature);
  await fixture.readCodes(foxes.parts[0], herons.parts[1], herons.parts[2]);

  expect(fixture.statuses).toEqual(['Checked in']);
});

test('an edited part is "Altered" when the rescan gives the same result', async () => {
  const editedParts = foxes.parts.map((part) => part.replace('PC 70|', 'PC 07|'));
  const fixture = await readIntoNewEvent(
    foxes.key,
    ...editedParts,
    foxes.signature,
    ...editedParts,
  );

  expect(fixture.statuses).toEqual(['Altered']);
});

test("a rescan with another team's part in between does not count as a second failure", async () => {
  const fixture = await readIntoNewEvent(foxes.key, ...mixedParts, foxes.signature);
  await fixture.readCodes(herons.parts[0], ...mixedParts);

  expect(fixture.statuses).toEqual(['Checked in']);
});

// Until then, it cannot be told from a forgery that holds the same text.
test('an exactly repeated mix-up is withdrawn when the other team verifies', async () => {
  const fixture = await readIntoNewEvent(foxes.key, ...mixedParts, foxes.signature, ...mixedParts);
  await fixture.readCodes(...herons.parts, herons.signature);

  expect(fixture.statuses).toEqual(['Checked in', 'Checksum matches']);
});

test('an exactly repeated mix-up is withdrawn by a correct rescan', async () => {
  const fixture = await readIntoNewEvent(foxes.key, ...mixedParts, foxes.signature, ...mixedParts);
  await fixture.readCodes(...foxes.parts, ...foxes.parts);

  expect(fixture.statuses).toEqual(['Verified']);
});

test('a phone that stays in view during the rescan does not cause "Altered"', async () => {
  const fixture = await readIntoNewEvent(foxes.key, ...mixedParts, foxes.signature);
  await fixture.readCodes(herons.parts[1], foxes.parts[0], foxes.parts[2]);

  expect(fixture.statuses).toEqual(['Checked in']);
});

test('an edited part is "Altered" after two rescans in another order', async () => {
  const editedParts = foxes.parts.map((part) => part.replace('PC 70|', 'PC 07|')).reverse();
  const fixture = await readIntoNewEvent(
    foxes.signature,
    ...editedParts,
    ...editedParts,
    ...editedParts,
  );

  expect(fixture.statuses).toEqual(['Altered']);
});

test('a later mix does not destroy a correct join', async () => {
  const fixture = await readIntoNewEvent(foxes.key, ...foxes.parts);
  await fixture.readCodes(herons.parts[1], herons.parts[2], foxes.parts[0], foxes.signature);

  expect(fixture.notice.title).toBe('Verified');
});

test('a second result in parts is kept beside the first', async () => {
  const secondPhone = await buildTeamCodes({ passageCount: 140 });
  const fixture = await readIntoNewEvent(...foxes.parts, ...secondPhone.parts);

  expect(fixture.rows).toMatchObject([{ status: 'conflict', results: { length: 2 } }]);
});

test('discarded parts leave a warning until they are scanned again', async () => {
  const fixture = await readIntoNewEvent(foxes.key, ...mixedParts, foxes.signature);
  expect(fixture.rows[0].warnings).toEqual([expect.stringContaining('did not verify')]);
  await fixture.readCodes(...foxes.parts);

  expect(fixture.rows[0].warnings).toEqual([]);
});

describe.each([
  ['with check-in keys', true, 'Verified'],
  ['without check-in keys', false, 'Checksum matches'],
])('two honest teams %s', (_, hasKeys, finalStatus) => {
  const listCodes = ({ parts, signature }) => [...parts, signature];

  /** Reads the random codes, then each phone in order, three times. */
  function assertAfterReads(buildReadsArbitrary, assertFixture) {
    const readsArbitrary = buildReadsArbitrary([...listCodes(foxes), ...listCodes(herons)]);
    const property = fc.asyncProperty(readsArbitrary, async (reads) => {
      const fixture = await readIntoNewEvent(...(hasKeys ? [foxes.key, herons.key] : []), ...reads);
      for (const team of [foxes, herons]) {
        await fixture.readCodes(...listCodes(team), ...listCodes(team), ...listCodes(team));
      }
      assertFixture(fixture);
    });
    return fc.assert(property, { seed: 20270313, numRuns: 100 });
  }

  test('are never "Altered" after their codes were read in any order', () =>
    assertAfterReads(
      (codes) => fc.shuffledSubarray(codes),
      (fixture) => expect(fixture.seenStatuses).not.toContain('Altered'),
    ));

  test(`end as "${finalStatus}" after any reads, repeats included`, () =>
    assertAfterReads(
      (codes) => fc.array(fc.constantFrom(...codes), { maxLength: 30, size: 'max' }),
      (fixture) => expect(fixture.statuses).toEqual([finalStatus, finalStatus]),
    ));
});
