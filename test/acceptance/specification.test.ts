import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceFrames,
  advanceTime,
  confirmFinish,
  getCodeText,
  launchActiveRace,
  launchApp,
  launchFinishedRace,
  PC_01_CODE,
  PC_02_CODE,
  pressButton,
  selectTab,
  TEAM_CODE,
  TEST_CODE,
} from '../support/appDriver';
import { testOnAndroid } from '../support/platformTests';
import { MINUTE_MS } from '../support/raceFixture';
import { verifyWithReference } from '../support/referenceVerifier';

test('1. Team registration', async () => {
  const app = await launchApp();
  await pressButton('Scan team code');
  await app.presentCode(TEAM_CODE);
  expect(screen.getByText('Register team 001 – Red Foxes?')).toBeVisible();
  await pressButton('Confirm');

  expect(screen.getByText('001')).toBeVisible();
  expect(screen.getByText('Red Foxes')).toBeVisible();
  expect(screen.getByLabelText('0 passages')).toBeVisible();
});

test('2. Recording a control point', async () => {
  const app = await launchActiveRace();
  await app.openScannerAndScan(PC_01_CODE);
  expect(screen.getByText('PC 01 recorded at 08:42:17')).toBeVisible();
  await advanceTime(2_000);
  await pressButton('Passages');

  expect(screen.getAllByLabelText(/^Passage \d/)).toHaveLength(1);
  expect(screen.getByLabelText('Passage 1, PC 01, 08:42:17')).toBeVisible();
});

test('3. Test code', async () => {
  const app = await launchActiveRace(1);
  await app.openScannerAndScan(TEST_CODE);
  expect(screen.getByText('Test reading OK – not recorded')).toBeVisible();
  await pressButton('Done');

  expect(screen.getByLabelText('1 passage')).toBeVisible();
  expect(await app.readPcIds()).toEqual(['PC 01']);
});

// iOS does not expose the setting.
testOnAndroid('4. Automatic time off', async () => {
  const app = await launchActiveRace();
  app.clock.state.autoTime = false;
  await pressButton('Scan control point');

  expect(screen.getByRole('heading', { name: 'Clock Blocked' })).toBeVisible();
  expect(app.camera.mountCount).toBe(0);
});

describe('5. Clock changed during the race', () => {
  test('before the camera opens', async () => {
    const app = await launchActiveRace(1);
    app.clock.moveWallClock(10 * MINUTE_MS);
    await app.openScannerAndScan(PC_02_CODE);

    expect(screen.getByText('The clock jumped 10 min ahead')).toBeVisible();
    expect(app.camera.mountCount).toBe(0);
    expect(await app.readPcIds()).toEqual(['PC 01']);
  });

  test('while the scanner is open', async () => {
    const app = await launchActiveRace(1);
    await pressButton('Scan control point');
    app.clock.moveWallClock(10 * MINUTE_MS);
    await app.presentCode(PC_02_CODE);

    expect(screen.getByText('The clock jumped 10 min ahead')).toBeVisible();
    expect(screen.getByText('PC 02 was not recorded.')).toBeVisible();
    expect(await app.readPcIds()).toEqual(['PC 01']);
  });
});

test('6. Double read', async () => {
  const app = await launchActiveRace();
  await app.openScannerAndScan(PC_01_CODE);
  await advanceTime(5_000);
  await app.openScannerAndScan(PC_01_CODE);

  expect(screen.getByText('Already recorded')).toBeVisible();
  expect(await app.readPcIds()).toEqual(['PC 01']);
});

test('7. Legitimate repeat', async () => {
  const app = await launchActiveRace();
  await app.openScannerAndScan(PC_01_CODE);
  await advanceTime(2_000);
  app.clock.skipTime(2 * MINUTE_MS);
  await app.openScannerAndScan(PC_01_CODE);

  expect(await app.readPcIds()).toEqual(['PC 01', 'PC 01']);
});

test('8. Wrong code in team mode', async () => {
  const app = await launchApp();
  await pressButton('Scan team code');
  await app.presentCode(PC_01_CODE);

  expect(screen.getByText('Not a team code')).toBeOnTheScreen();
  expect((await app.readRaceTables()).race).toEqual([]);
});

test('9. Finishing', async () => {
  await launchActiveRace(3);
  await confirmFinish();
  const resultCode = getCodeText('Result code');
  await selectTab('2 · Verification');

  expect(verifyWithReference([resultCode], getCodeText('Verification code'))).toMatchObject({
    teamId: '001',
    teamName: 'Red Foxes',
    passages: [{ pcId: 'PC 01' }, { pcId: 'PC 02' }, { pcId: 'PC 03' }],
    isChecksumValid: true,
    isSignatureValid: true,
  });
  await pressButton('Back');
  expect(screen.getByRole('button', { name: 'Show result code' })).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Scan/ })).toBeNull();
});

test('10. Multi-part result', async () => {
  await launchActiveRace(150);
  await confirmFinish();
  const parts = [];
  for (const partNumber of [1, 2, 3]) {
    expect(screen.getByText(`${partNumber}/3`)).toBeVisible();
    parts.push(getCodeText(`Result code, part ${partNumber} of 3`));
    await pressButton('Next part');
    await advanceFrames(2);
  }
  await selectTab('2 · Verification');
  const result = verifyWithReference(parts, getCodeText('Verification code'));

  expect(parts.map((part) => part.slice(0, 10))).toEqual([
    '##RES1/3**',
    '##RES2/3**',
    '##RES3/3**',
  ]);
  expect(result.passages).toHaveLength(150);
  expect(result.isChecksumValid).toBe(true);
});

test('11. Camera permission denied', async () => {
  const app = await launchActiveRace();
  app.camera.permission = { status: 'denied', canAskAgain: false };
  await pressButton('Scan control point');
  expect(screen.getByText('Trailstamp needs the camera')).toBeVisible();
  await pressButton('Open settings');

  expect(app.systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
  expect(app.camera.mountCount).toBe(0);
});

test('12. New race', async () => {
  const app = await launchFinishedRace(3);
  await pressButton('New race');
  fireEvent.changeText(screen.getByLabelText('Type NEW to confirm'), 'NEW');
  await pressButton('Delete and start a new race');

  expect(screen.getByText('No team registered')).toBeVisible();
  expect(await app.readRaceTables()).toEqual({ race: [], passage: [] });
});
