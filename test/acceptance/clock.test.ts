import { screen } from '@testing-library/react-native';

import {
  AppDriver,
  getAnnouncements,
  launchActiveRace,
  PC_02_CODE,
  pressButton,
  setAppState,
} from '../support/appDriver';
import { testOnAndroid, testOnIos } from '../support/platformTests';
import { MINUTE_MS } from '../support/raceFixture';

const NOTICE_TITLE = 'Keep the time automatic';

async function openClockBlocked() {
  const app = await launchActiveRace(1);
  app.clock.moveWallClock(10 * MINUTE_MS);
  await pressButton('Scan control point');
  return app;
}

describe('the Home badge', () => {
  test('updates on return to the foreground', async () => {
    const app = await launchActiveRace(1);
    expect(screen.getByText('Clock OK')).toBeVisible();
    await setAppState('background');
    app.clock.moveWallClock(MINUTE_MS);
    await setAppState('active');

    expect(screen.getByText('Clock Blocked')).toBeVisible();
  });

  test('updates on focus', async () => {
    const app = await launchActiveRace(1);
    await pressButton('Passages');
    app.clock.moveWallClock(MINUTE_MS);
    await pressButton('Back');

    expect(screen.getByText('Clock Blocked')).toBeVisible();
  });
});

describe('Clock Blocked', () => {
  testOnAndroid('names the setting that is off', async () => {
    const app = await launchActiveRace();
    app.clock.state.autoZone = false;
    await pressButton('Scan control point');

    expect(screen.getByText('Turn on automatic time zone')).toBeVisible();
    expect(screen.getByLabelText('Automatic date & time: On')).toBeVisible();
    expect(screen.getByLabelText('Automatic time zone: Off')).toBeVisible();
  });

  testOnIos('gives the path to the setting in words', async () => {
    await openClockBlocked();

    expect(screen.getByText(/Settings › General › Date & Time/)).toBeVisible();
  });

  test('announces a refused scan', async () => {
    const app = await launchActiveRace(1);
    await pressButton('Scan control point');
    app.clock.moveWallClock(6_000);
    await app.presentCode(PC_02_CODE);

    expect(getAnnouncements()).toEqual([
      'Clock Blocked. The clock jumped 6 s ahead. PC 02 was not recorded.',
    ]);
  });

  test('opens the date settings', async () => {
    const app = await openClockBlocked();
    await pressButton('Open date settings');

    expect(app.systemSettings.openDateSettings).toHaveBeenCalledTimes(1);
  });

  test('says so if the settings do not open', async () => {
    const app = await openClockBlocked();
    app.systemSettings.openDateSettings.mockRejectedValue(new Error('Activity already started'));
    await pressButton('Open date settings');

    expect(screen.getByText(/Could not open settings/)).toBeVisible();
  });

  test('"Check again" reports a clock that is still wrong', async () => {
    await openClockBlocked();
    await pressButton('Check again');

    expect(screen.getByText(/^Still blocked at/)).toBeVisible();
  });

  test('"Check again" opens the scanner once the clock is corrected', async () => {
    const app = await openClockBlocked();
    app.clock.moveWallClock(-10 * MINUTE_MS);
    await pressButton('Check again');

    expect(app.camera.props).not.toBeNull();
  });

  test('checks again on return from Settings', async () => {
    const app = await openClockBlocked();
    await setAppState('background');
    app.clock.moveWallClock(-10 * MINUTE_MS);
    await setAppState('active');

    expect(app.camera.props).not.toBeNull();
  });

  test('ends after a reboot', async () => {
    const app = await openClockBlocked();
    app.clock.reboot();
    await app.relaunch();
    await app.openScannerAndScan(PC_02_CODE);

    expect(await app.readPcIds()).toEqual(['PC 01', 'PC 02']);
  });
});

test('the camera stays off if the clock changed while the scanner was in the background', async () => {
  const app = await launchActiveRace(1);
  await pressButton('Scan control point');
  await setAppState('background');
  app.clock.moveWallClock(MINUTE_MS);
  await setAppState('active');

  expect(screen.getByText('The clock jumped 1 min ahead')).toBeVisible();
  expect(app.camera.mountCount).toBe(1);
});

testOnIos('the automatic time notice shows once', async () => {
  const app = new AppDriver();
  await app.launch();
  expect(screen.getByText(NOTICE_TITLE)).toBeVisible();
  await pressButton('Got it');
  await app.relaunch();

  expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
});

testOnAndroid('the automatic time notice does not show', async () => {
  await new AppDriver().launch();

  expect(screen.getByText('No team registered')).toBeVisible();
  expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
});
