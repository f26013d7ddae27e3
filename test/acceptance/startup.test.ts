import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { FakeDisk } from '../fakes/fakeDisk';
import {
  AppDriver,
  launchActiveRace,
  launchApp,
  PC_01_CODE,
  pressButton,
} from '../support/appDriver';

test('a restart restores the active race', async () => {
  const app = await launchActiveRace();
  await app.openScannerAndScan(PC_01_CODE);
  await app.relaunch();

  expect(screen.getByLabelText('1 passage')).toBeVisible();
  expect(screen.getByText('PC 01')).toBeVisible();
  expect(screen.getByText('08:42:17')).toBeVisible();
});

test('"No team registered" does not show while the race loads', async () => {
  await launchApp(async (app) => {
    await app.startRace();
    app.disk.beforeStatement = () => new Promise(() => undefined);
  });

  expect(screen.getByText('Trailstamp')).toBeVisible();
  expect(screen.queryByText('No team registered')).toBeNull();
});

test('a race that failed to open opens on "Try again"', async () => {
  await launchApp(async (app) => {
    await app.startRace(2);
    app.disk.beforeStatement = jest.fn().mockRejectedValueOnce(new Error('Injected I/O error'));
  });
  expect(screen.getByText('Could not open your race')).toBeVisible();
  await pressButton('Try again');

  expect(screen.getByLabelText('2 passages')).toBeVisible();
});

test('a damaged database shows the error state', async () => {
  await new AppDriver(new FakeDisk(new Uint8Array(4096).fill(7))).launch();

  expect(screen.getByText('Could not open your race')).toBeVisible();
});

test('a database from a newer version asks for an update', async () => {
  await launchApp((app) => app.disk.queryRows('PRAGMA user_version = 99'));

  expect(screen.getByText(/Update the app/)).toBeVisible();
});

test('a render error shows a recovery screen and keeps the race', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const app = await launchActiveRace(2);
  app.camera.Preview = () => {
    throw new Error('Injected render error');
  };
  await pressButton('Scan control point');
  expect(screen.getByText('Something went wrong')).toBeVisible();
  await pressButton('Try again');

  expect(screen.getByLabelText('2 passages')).toBeVisible();
  consoleError.mockRestore();
});

test('reduced motion disables screen transitions', async () => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(true);
  await launchActiveRace();
  await pressButton('Passages');

  expect(screen.UNSAFE_getAllByType('RNSScreen').at(-1).props.stackAnimation).toBe('none');
});
