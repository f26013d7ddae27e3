import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  advanceFrames,
  advanceTime,
  confirmFinish,
  getButton,
  goBack,
  launchActiveRace,
  launchApp,
  launchFinishedRace,
  PC_01_CODE,
  pressButton,
  pressHardwareBack,
  TEAM_CODE,
} from '../support/appDriver';
import { testOnAndroid } from '../support/platformTests';
import { MINUTE_MS } from '../support/raceFixture';

test.each([
  ['Scan team code', () => launchApp()],
  ['Scan control point', () => launchActiveRace()],
  ['Passages', () => launchActiveRace()],
  ['Verification code', () => launchActiveRace()],
  ['Show result code', () => launchFinishedRace(1)],
  ['New race', () => launchFinishedRace(1)],
])('going back after "%s" shows Home', async (label, launchState) => {
  await launchState();
  await pressButton(label);
  expect(screen.queryByText('Trailstamp')).toBeNull();
  await goBack();

  expect(screen.getByText('Trailstamp')).toBeVisible();
});

test('going back from Clock Blocked does not reopen the scanner', async () => {
  const app = await launchActiveRace();
  await pressButton('Scan control point');
  app.clock.moveWallClock(MINUTE_MS);
  await app.presentCode(PC_01_CODE);
  await goBack();

  expect(screen.getByText('Trailstamp')).toBeVisible();
  expect(app.camera.mountCount).toBe(1);
});

test('two quick taps on Home open one screen', async () => {
  await launchActiveRace();
  const buttons = [getButton('Scan control point'), getButton('Passages')];
  await act(async () => buttons.forEach((button) => fireEvent.press(button)));
  await goBack();

  expect(screen.getByText('Trailstamp')).toBeVisible();
});

test('going back from Result shows the finished Home', async () => {
  const app = await launchActiveRace();
  await app.openScannerAndScan(PC_01_CODE);
  await advanceTime(2_000);
  await confirmFinish();
  await goBack();

  expect(getButton('Show result code')).toBeVisible();
});

test('the 2 s pause of a closed scanner does not close the next screen', async () => {
  const app = await launchActiveRace();
  await app.openScannerAndScan(PC_01_CODE);
  await goBack();
  await pressButton('Passages');
  await advanceTime(3_000);

  expect(screen.getByText('1 recorded')).toBeVisible();
});

testOnAndroid(
  'the back button cancels the registration dialog and stays in the scanner',
  async () => {
    const app = await launchApp();
    await pressButton('Scan team code');
    await app.presentCode(TEAM_CODE);
    await pressHardwareBack();

    expect(screen.queryByText(/Register team/)).toBeNull();
    expect(getButton('Close scanner')).toBeVisible();
  },
);

testOnAndroid('the back button cancels the finish dialog', async () => {
  await launchActiveRace();
  await pressButton('Finish race');
  await pressHardwareBack();

  expect(getButton('Scan control point')).toBeVisible();
});

testOnAndroid('the back button does not close a dialog that is saving', async () => {
  const app = await launchActiveRace();
  app.disk.delayNextCommit();
  await confirmFinish();
  await pressHardwareBack();
  await advanceFrames(1);

  expect(screen.getByText('Finish the race?')).toBeVisible();
});
