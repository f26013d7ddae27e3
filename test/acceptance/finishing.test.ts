import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceFrames,
  advanceTime,
  confirmFinish,
  getButton,
  getCodeText,
  launchActiveRace,
  launchFinishedRace,
  pressButton,
  SAVE_FAILED,
  selectTab,
} from '../support/appDriver';
import { MINUTE_MS } from '../support/raceFixture';

const DELETE_LABEL = 'Delete and start a new race';

async function typeNewRaceConfirmation(text: string) {
  const app = await launchFinishedRace(2);
  await pressButton('New race');
  fireEvent.changeText(screen.getByLabelText('Type NEW to confirm'), text);
  return app;
}

describe('Finish race', () => {
  test('names the passage count and the last passage', async () => {
    await launchActiveRace(2);
    await pressButton('Finish race');

    expect(screen.getByText(/No further scans will be possible/)).toHaveTextContent(
      /2 passages, the last one PC 02 at 08:47:17\./,
    );
  });

  test('enables its confirm button after 1 s', async () => {
    await launchActiveRace(2);
    await pressButton('Finish race');
    await advanceTime(900);
    expect(getButton('Finish race')).toBeDisabled();
    await advanceTime(100);

    expect(getButton('Finish race')).toBeEnabled();
  });

  test('shows a busy state before it starts to work', async () => {
    const app = await launchActiveRace(2);
    await pressButton('Finish race');
    await advanceTime(1_000);
    app.disk.beforeStatement = jest.fn();
    fireEvent.press(getButton('Finish race'));

    expect(getButton('Finish race')).toBeBusy();
    expect(app.disk.beforeStatement).not.toHaveBeenCalled();
  });

  test('warns that the organizers will see a failing clock check', async () => {
    const app = await launchActiveRace(2);
    app.clock.moveWallClock(MINUTE_MS);
    await pressButton('Finish race');

    expect(screen.getByText(/the organizers will see it/)).toBeVisible();
  });

  test('is not blocked by a failing clock check', async () => {
    const app = await launchActiveRace(2);
    app.clock.moveWallClock(MINUTE_MS);
    await confirmFinish();
    await selectTab('2 · Verification');

    expect(getCodeText('Verification code')).toContain('**CF**');
  });

  test('shows a failed write and leaves the race active', async () => {
    const app = await launchActiveRace(2);
    app.disk.failNextCommit();
    await confirmFinish();
    expect(screen.getByText(SAVE_FAILED)).toBeVisible();
    await pressButton('Cancel');

    expect(getButton('Scan control point')).toBeVisible();
  });

  test('gives the same code after a restart', async () => {
    const app = await launchActiveRace(2);
    await confirmFinish();
    const firstCode = getCodeText('Result code');
    app.clock.skipTime(MINUTE_MS);
    await app.relaunch();
    await pressButton('Show result code');
    await advanceFrames(2);

    expect(getCodeText('Result code')).toBe(firstCode);
  });
});

describe('New race', () => {
  test('is not offered while the race is active', async () => {
    await launchActiveRace(2);

    expect(screen.queryByRole('button', { name: 'New race' })).toBeNull();
  });

  test.each(['new', ' New '])('accepts %j', async (text) => {
    await typeNewRaceConfirmation(text);

    expect(getButton(DELETE_LABEL)).toBeEnabled();
  });

  test.each(['', 'NE', 'NEWS'])('refuses %j', async (text) => {
    await typeNewRaceConfirmation(text);

    expect(getButton(DELETE_LABEL)).toBeDisabled();
  });

  test('shows a failed write and keeps the race', async () => {
    const app = await typeNewRaceConfirmation('NEW');
    app.disk.failNextCommit();
    await pressButton(DELETE_LABEL);

    expect(screen.getByText(SAVE_FAILED)).toBeVisible();
    expect(await app.readPcIds()).toEqual(['PC 01', 'PC 02']);
  });
});
