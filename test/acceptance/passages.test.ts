import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { advanceTime, launchActiveRace, launchApp, pressButton } from '../support/appDriver';
import { MINUTE_MS } from '../support/raceFixture';

async function openPassagesAt(...isoTimes: string[]) {
  await launchApp(async (app) => {
    await app.registerTeam();
    for (const [index, isoTime] of isoTimes.entries()) {
      app.clock.skipTime(Date.parse(isoTime) - app.clock.readSample().wallTimeMs);
      await app.scanControlPoint(`PC ${index + 1}`);
    }
  });
  await pressButton('Passages');
}

function getRowLabels() {
  return screen.getAllByLabelText(/^Passage \d/).map((row) => row.props['aria-label']);
}

test('an empty list says "No control points yet"', async () => {
  await openPassagesAt();

  expect(screen.getByRole('heading', { name: 'No control points yet' })).toBeVisible();
});

test('a new day heading starts at local midnight', async () => {
  setTimeZone('America/Sao_Paulo');
  await openPassagesAt('2027-03-13T23:30:00Z', '2027-03-14T02:59:59Z', '2027-03-14T03:00:00Z');

  expect(screen.getAllByText(/ Mar$|^PC \d$/).map((text) => text.props.children)).toEqual([
    'Sat 13 Mar',
    'PC 1',
    'PC 2',
    'Sun 14 Mar',
    'PC 3',
  ]);
});

test('the split is the elapsed time when daylight saving starts', async () => {
  setTimeZone('Europe/Warsaw');
  await openPassagesAt('2027-03-28T00:50:00Z', '2027-03-28T01:10:00Z');

  expect(getRowLabels()).toEqual([
    'Passage 1, PC 1, 01:50:00',
    'Passage 2, PC 2, 03:10:00, +20:00',
  ]);
});

test('the order holds when daylight saving ends', async () => {
  setTimeZone('Europe/Warsaw');
  await openPassagesAt('2027-10-31T00:50:00Z', '2027-10-31T01:10:00Z');

  expect(getRowLabels()).toEqual([
    'Passage 1, PC 1, 02:50:00',
    'Passage 2, PC 2, 02:10:00, +20:00',
  ]);
});

test('rows are ordered by read time, not by sequence number', async () => {
  await launchApp(async (app) => {
    await app.startRace(1);
    app.clock.moveWallClock(-60 * MINUTE_MS);
    app.clock.reboot();
    await app.scanControlPoint('PC 02');
  });
  await pressButton('Passages');

  expect(getRowLabels()).toEqual([
    expect.stringMatching(/^Passage 2/),
    expect.stringMatching(/^Passage 1/),
  ]);
});

test('a long list renders only its first rows', async () => {
  await launchActiveRace(150);
  await pressButton('Passages');

  expect(screen.getByText('150 recorded')).toBeVisible();
  expect(getRowLabels().length).toBeLessThan(20);
});

test('reaching the end loads the remaining passages', async () => {
  await launchActiveRace(150);
  await pressButton('Passages');
  for (let count = 0; count < 3; count += 1) {
    fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
    await advanceTime(0);
  }

  expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(150);
});

test('a failed read can be retried', async () => {
  const app = await launchActiveRace(1);
  app.disk.beforeStatement = jest.fn().mockRejectedValueOnce(new Error('Injected read error'));
  await pressButton('Passages');
  expect(screen.getByText('Could not load your passages')).toBeVisible();
  await pressButton('Try again');

  expect(getRowLabels()).toHaveLength(1);
});
