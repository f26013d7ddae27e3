import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  advanceFrames,
  advanceTime,
  confirmFinish,
  getButton,
  getCodeText,
  goBack,
  launchActiveRace,
  launchApp,
  PC_01_CODE,
  PC_02_CODE,
  pressButton,
  SAVE_FAILED,
  setAppState,
  TEAM_CODE,
} from '../support/appDriver';

async function startPendingScan() {
  const app = await launchActiveRace();
  const commit = app.disk.delayNextCommit();
  await app.openScannerAndScan(PC_01_CODE);
  return { app, commit };
}

describe('two codes in one frame', () => {
  test('store only the one that the banner names', async () => {
    const app = await launchActiveRace();
    await pressButton('Scan control point');
    await app.emitFrame(PC_01_CODE, PC_02_CODE);

    expect(screen.getByText(/^PC 01 recorded/)).toBeVisible();
    expect(await app.readPcIds()).toEqual(['PC 01']);
  });

  test('store the second after "Scan another"', async () => {
    const app = await launchActiveRace();
    await pressButton('Scan control point');
    await app.emitFrame(PC_01_CODE, PC_02_CODE);
    await pressButton('Scan another');
    await app.emitFrame(PC_01_CODE, PC_02_CODE);

    expect(await app.readPcIds()).toEqual(['PC 01', 'PC 02']);
  });
});

test('a double tap on Confirm registers once', async () => {
  const app = await launchApp();
  await pressButton('Scan team code');
  await app.presentCode(TEAM_CODE);
  const confirmButton = getButton('Confirm');
  act(() => {
    fireEvent.press(confirmButton);
    fireEvent.press(confirmButton);
  });
  await advanceTime(0);

  expect((await app.readRaceTables()).race).toHaveLength(1);
  expect(app.getHapticPatterns()).toEqual(['success']);
});

describe('during a pending write', () => {
  test('finishing includes the passage', async () => {
    const { commit } = await startPendingScan();
    await goBack();
    await confirmFinish();
    commit.resolve();
    await advanceFrames(3);

    expect(getCodeText('Result code')).toContain('**PC 01|');
  });

  test('leaving stores the passage once', async () => {
    const { app, commit } = await startPendingScan();
    await goBack();
    commit.resolve();
    await advanceTime(0);

    expect(screen.getByLabelText('1 passage')).toBeVisible();
    expect(await app.readPcIds()).toEqual(['PC 01']);
  });

  test('leaving and scanning again stores the passage once', async () => {
    const { app, commit } = await startPendingScan();
    await goBack();
    await app.openScannerAndScan(PC_01_CODE);
    commit.resolve();
    await advanceTime(0);

    expect(screen.getByText('Already recorded')).toBeVisible();
    expect(await app.readPcIds()).toEqual(['PC 01']);
  });

  test('leaving still shows a failure', async () => {
    const { commit } = await startPendingScan();
    await goBack();
    commit.reject();
    await advanceTime(0);

    expect(screen.getByText(SAVE_FAILED)).toBeVisible();
    expect(screen.getByText('PC 01 was not recorded.')).toBeVisible();
  });

  test('backgrounding stores the passage once', async () => {
    const { app, commit } = await startPendingScan();
    await setAppState('background');
    commit.resolve();
    await advanceTime(0);
    await setAppState('active');
    await app.presentCode(PC_01_CODE);

    expect(await app.readPcIds()).toEqual(['PC 01']);
  });

  test('backgrounding keeps a failure on screen', async () => {
    const { commit } = await startPendingScan();
    await setAppState('background');
    commit.reject();
    await advanceTime(3_000);
    await setAppState('active');

    expect(screen.getByText(SAVE_FAILED)).toBeVisible();
  });
});
