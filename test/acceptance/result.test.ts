import { fireEvent, screen } from '@testing-library/react-native';
import qrEncoder from 'qrcode';
import { Dimensions, FlatList } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {
  advanceFrames,
  confirmFinish,
  getCodeText,
  launchActiveRace,
  launchApp,
  launchFinishedRace,
  pressButton,
  selectTab,
  setAppState,
} from '../support/appDriver';

const encodeSpy = jest.spyOn(qrEncoder, 'create');

async function openResult(passageCount: number, frameCount = 4) {
  const app = await launchFinishedRace(passageCount);
  await pressButton('Show result code');
  await advanceFrames(frameCount);
  return app;
}

async function swipeToPart(partNumber: number) {
  const { width, height } = Dimensions.get('window');
  fireEvent.scroll(screen.UNSAFE_getByType(FlatList).findByType('RCTScrollView'), {
    nativeEvent: {
      contentOffset: { x: (partNumber - 1) * width, y: 0 },
      contentSize: { width: 3 * width, height },
      layoutMeasurement: { width, height },
    },
  });
  await advanceFrames(3);
}

describe('the result', () => {
  test('shows the team, the passage count and the finish time', async () => {
    await openResult(3);

    expect(screen.getByLabelText('Team 001, Red Foxes')).toBeVisible();
    expect(screen.getByLabelText('Passages: 3')).toBeVisible();
    expect(screen.getByLabelText('Finished · Sat 13 Mar: 08:57:17')).toBeVisible();
  });

  test('has no pager for a single code', async () => {
    await openResult(3);

    expect(screen.queryByRole('button', { name: 'Next part' })).toBeNull();
  });

  test('follows a swipe', async () => {
    await openResult(150);
    await swipeToPart(2);

    expect(screen.getByText('2/3')).toBeVisible();
  });

  test('goes back with the previous button', async () => {
    await openResult(150);
    await swipeToPart(3);
    await pressButton('Previous part');

    expect(screen.getByText('2/3')).toBeVisible();
  });

  test('keeps the visible part across a tab change', async () => {
    await openResult(150);
    await swipeToPart(2);
    await selectTab('2 · Verification');
    await selectTab('1 · Result');

    expect(screen.getByText('2/3')).toBeVisible();
  });

  test.each([0, 3, 94, 150])('of %i passages has a quiet zone of 4 modules', async (count) => {
    await openResult(count);
    const { value, size, quietZone, ecl } = screen.UNSAFE_getAllByType(QRCode)[0].props;
    const moduleSize = size / qrEncoder.create(value, { errorCorrectionLevel: ecl }).modules.size;

    expect(quietZone / moduleSize).toBeGreaterThanOrEqual(4);
  });
});

describe('encoding', () => {
  test('starts after a busy state is shown', async () => {
    await launchFinishedRace(150);
    fireEvent.press(screen.getByRole('button', { name: 'Show result code' }));

    expect(screen.getByRole('img', { name: 'Result code, part 1 of 3' })).toBeBusy();
    expect(encodeSpy).not.toHaveBeenCalled();
  });

  test('starts with the visible part alone', async () => {
    await openResult(150, 0);
    while (encodeSpy.mock.calls.length === 0) await advanceFrames(1);

    expect(encodeSpy.mock.calls).toEqual([
      [expect.stringMatching(/^##RES1\/3/), { errorCorrectionLevel: 'L' }],
    ]);
  });

  test('runs once per part while swiping through three parts and back', async () => {
    await openResult(150);
    for (const partNumber of [2, 3, 2, 1]) await swipeToPart(partNumber);

    expect(encodeSpy).toHaveBeenCalledTimes(3);
  });
});

describe('the display', () => {
  test('is bright and awake while a code shows', async () => {
    const { display } = await openResult(3);

    expect(display.maximizeBrightness).toHaveBeenCalledTimes(1);
    expect(display.activateKeepAwake).toHaveBeenCalledTimes(1);
    expect(display.restoreBrightness).not.toHaveBeenCalled();
  });

  test.each([
    ['leaving the screen', () => pressButton('Back')],
    ['becoming inactive', () => setAppState('inactive')],
    ['backgrounding', () => setAppState('background')],
  ])('is restored on %s', async (_, leaveScreen) => {
    const { display } = await openResult(3);
    await leaveScreen();

    expect(display.restoreBrightness).toHaveBeenCalledTimes(1);
    expect(display.deactivateKeepAwake).toHaveBeenCalledTimes(1);
  });

  test('is bright again on return to the foreground', async () => {
    const { display } = await openResult(3);
    await setAppState('background');
    await setAppState('active');

    expect(display.maximizeBrightness).toHaveBeenCalledTimes(2);
  });
});

describe('the verification code before the finish', () => {
  test('holds the key that signs the result', async () => {
    await launchActiveRace(1);
    await pressButton('Verification code');
    await advanceFrames(2);
    const [, publicKey] = /^##KEY\*\*001\*\*(\w{64})##$/.exec(getCodeText('Verification code'));
    await pressButton('Back');
    await confirmFinish();
    await selectTab('2 · Verification');

    expect(getCodeText('Verification code')).toContain(`**${publicKey}**`);
  });

  test('explains a team id that is too long to draw', async () => {
    await launchApp((app) => app.startRace(0, { teamId: 'é'.repeat(900), teamName: 'Red Foxes' }));
    await pressButton('Verification code');
    await advanceFrames(3);

    expect(screen.getByText('Too long for a QR code')).toBeVisible();
  });
});
