import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  getAnnouncements,
  getButton,
  launchActiveRace,
  PC_01_CODE,
  PC_02_CODE,
  pressButton,
  SAVE_FAILED,
  setAppState,
  TEAM_CODE,
  TEST_CODE,
} from '../support/appDriver';
import { MINUTE_MS, START_TIME } from '../support/raceFixture';

describe('one presentation', () => {
  test('gives one write, one haptic and one announcement', async () => {
    const app = await launchActiveRace();
    await app.openScannerAndScan(PC_01_CODE);

    expect(await app.readPcIds()).toEqual(['PC 01']);
    expect(app.getHapticPatterns()).toEqual(['success']);
    expect(getAnnouncements()).toEqual(['PC 01 recorded at 08:42:17']);
  });

  test('continues after "Scan another" while the code stays in view', async () => {
    const app = await launchActiveRace();
    await app.openScannerAndScan(PC_01_CODE);
    await pressButton('Scan another');
    for (let count = 0; count < 4; count += 1) {
      await advanceTime(800);
      await app.emitFrame(PC_01_CODE);
    }

    expect(app.getHapticPatterns()).toEqual(['success']);
  });

  test('ends when the code has been unseen for 1 s', async () => {
    const app = await launchActiveRace();
    await app.openScannerAndScan(PC_01_CODE);
    await pressButton('Scan another');
    await advanceTime(1_000);
    await app.presentCode(PC_01_CODE);

    expect(app.getHapticPatterns()).toEqual(['success', 'warning']);
  });

  test('of a wrong code gives one toast', async () => {
    const app = await launchActiveRace();
    await app.openScannerAndScan('https://example.org');

    expect(getAnnouncements()).toEqual([expect.stringContaining('Not a control point code')]);
  });
});

describe('a recorded scan', () => {
  test('stores the time of the decode, not of the commit', async () => {
    const app = await launchActiveRace();
    const commit = app.disk.delayNextCommit();
    await app.openScannerAndScan(PC_01_CODE);
    await advanceTime(3_000);
    commit.resolve();
    await advanceTime(0);

    expect((await app.readRaceTables()).passage[0].read_at).toBe(START_TIME);
  });

  test('gives no feedback before the commit', async () => {
    const app = await launchActiveRace();
    app.disk.delayNextCommit();
    await app.openScannerAndScan(PC_01_CODE);

    expect(screen.queryByText(/recorded at/)).toBeNull();
    expect(app.getHapticPatterns()).toEqual([]);
  });

  test('returns to Home after 2 s', async () => {
    const app = await launchActiveRace();
    await app.openScannerAndScan(PC_01_CODE);
    await advanceTime(1_800);
    expect(screen.getByText(/recorded at/)).toBeVisible();
    await advanceTime(200);

    expect(screen.getByLabelText('1 passage')).toBeVisible();
  });

  test('stays in the scanner after "Scan another"', async () => {
    const app = await launchActiveRace();
    await app.openScannerAndScan(PC_01_CODE);
    await pressButton('Scan another');
    await advanceTime(3_000);
    await app.presentCode(PC_02_CODE);

    expect(await app.readPcIds()).toEqual(['PC 01', 'PC 02']);
  });

  test('is confirmed even if the haptic fails', async () => {
    const app = await launchActiveRace();
    app.haptics.playPattern.mockRejectedValue(new Error('No vibrator'));
    await app.openScannerAndScan(PC_01_CODE);

    expect(screen.getByText(/recorded at/)).toBeVisible();
  });
});

describe('a duplicate', () => {
  test('announces the stored time', async () => {
    const app = await launchActiveRace();
    await app.openScannerAndScan(PC_01_CODE);
    await advanceTime(3_000);
    await app.openScannerAndScan(PC_01_CODE);

    expect(getAnnouncements()).toContain('Already recorded. PC 01 was saved at 08:42:17.');
  });

  test('returns to Home after 2 s', async () => {
    const app = await launchActiveRace();
    await app.openScannerAndScan(PC_01_CODE);
    await advanceTime(2_000);
    await app.openScannerAndScan(PC_01_CODE);
    await advanceTime(2_000);

    expect(getButton('Scan control point')).toBeVisible();
  });
});

describe('a wrong code', () => {
  test('that is a team code shows "This is a team code"', async () => {
    const app = await launchActiveRace();
    await app.openScannerAndScan(TEAM_CODE);

    expect(screen.getByText('This is a team code')).toBeOnTheScreen();
  });

  test('does not delay a right one in the same frame', async () => {
    const app = await launchActiveRace();
    await pressButton('Scan control point');
    await app.emitFrame(TEAM_CODE, PC_01_CODE);

    expect(screen.getByText('PC 01 recorded at 08:42:17')).toBeVisible();
  });

  test('restarts the timer of the toast before it', async () => {
    const app = await launchActiveRace();
    await app.openScannerAndScan('first');
    await advanceTime(2_500);
    await app.presentCode('second');
    await advanceTime(2_500);
    expect(screen.getByText('Not a control point code')).toBeOnTheScreen();
    await advanceTime(1_000);

    expect(screen.queryByText('Not a control point code')).toBeNull();
  });
});

describe('a failed write', () => {
  test('shows the failure until it is dismissed', async () => {
    const app = await launchActiveRace();
    app.disk.failNextCommit();
    await app.openScannerAndScan(PC_01_CODE);
    await advanceTime(5_000);

    expect(screen.getByText(SAVE_FAILED)).toBeVisible();
  });

  test('gives only failure feedback', async () => {
    const app = await launchActiveRace();
    app.disk.failNextCommit();
    await app.openScannerAndScan(PC_01_CODE);

    expect(app.getHapticPatterns()).toEqual(['error']);
    expect(getAnnouncements()).toEqual([`${SAVE_FAILED}. Stay at PC 01 and scan it again.`]);
  });

  test('reads the code still in view after "Try again"', async () => {
    const app = await launchActiveRace();
    app.disk.failNextCommit();
    await app.openScannerAndScan(PC_01_CODE);
    await pressButton('Try again');
    await app.presentCode(PC_01_CODE);

    expect(await app.readPcIds()).toEqual(['PC 01']);
  });
});

describe('the Test code', () => {
  test('lists its checks and the time of the read until dismissed', async () => {
    const app = await launchActiveRace();
    await app.openScannerAndScan(TEST_CODE);
    await advanceTime(5_000);

    expect(screen.getByText('Test · 08:42:17')).toBeVisible();
    expect(screen.getByText('The camera reads codes')).toBeVisible();
    expect(screen.getByText('The clock check passes')).toBeVisible();
    expect(screen.getByText('This phone can save')).toBeVisible();
  });

  test('does not hide a control point after the phone was locked on its banner', async () => {
    const app = await launchActiveRace();
    await app.openScannerAndScan(TEST_CODE);
    await setAppState('background');
    await setAppState('active');
    await app.presentCode(PC_01_CODE);

    expect(await app.readPcIds()).toEqual(['PC 01']);
  });

  test('has its own haptic and announcement', async () => {
    const app = await launchActiveRace();
    await app.openScannerAndScan(TEST_CODE);

    expect(app.getHapticPatterns()).toEqual(['info']);
    expect(getAnnouncements()).toEqual(['Test reading OK – not recorded']);
  });

  test('shows a failed write, marked as a test', async () => {
    const app = await launchActiveRace();
    app.disk.failNextCommit();
    await app.openScannerAndScan(TEST_CODE);

    expect(screen.getByText(SAVE_FAILED)).toBeVisible();
    expect(screen.getByText('Test failed')).toBeVisible();
  });

  test('shows a failed clock check, marked as a test', async () => {
    const app = await launchActiveRace();
    await pressButton('Scan control point');
    app.clock.moveWallClock(-10 * MINUTE_MS);
    await app.presentCode(TEST_CODE);

    expect(screen.getByText('The clock jumped 10 min back')).toBeVisible();
    expect(screen.getByText(/^Test failed/)).toBeVisible();
  });

  test('is suggested on Home until the first passage', async () => {
    const app = await launchActiveRace();
    expect(screen.getByText(/Scan the Test code/)).toBeVisible();
    await app.openScannerAndScan(PC_01_CODE);
    await advanceTime(2_000);

    expect(screen.queryByText(/Scan the Test code/)).toBeNull();
  });
});
