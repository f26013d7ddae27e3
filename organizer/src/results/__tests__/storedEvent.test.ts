import { event, missingPart } from '../../../../test/fixtures/organizer-schema-1.json';

import { EventFixture } from './eventFixture';

test('a schema 1 event opens with every status and warning', () => {
  const { rows } = Object.assign(new EventFixture(), { event });

  expect(rows).toMatchObject([
    { status: 'verified', warnings: ['The phone was restarted before passage 2 (PC 02)'] },
    { status: 'checksumMatches', result: { passages: { length: 100 } } },
    { status: 'checkedIn' },
  ]);
});

test('a schema 1 event continues with its pending part and signature', async () => {
  const fixture = await Object.assign(new EventFixture(), { event }).readCodes(missingPart);

  expect(fixture.statuses[2]).toBe('Verified');
});
