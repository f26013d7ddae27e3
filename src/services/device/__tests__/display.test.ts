import * as Brightness from 'expo-brightness';

import { testOnAndroid, testOnIos } from '../../../../test/support/platformTests';
import { createDeviceDisplay } from '../display';

jest.mock('expo-brightness');

let brightness: number;

beforeEach(() => {
  jest.resetAllMocks();
  brightness = 0.3;
  jest.mocked(Brightness.getBrightnessAsync).mockImplementation(async () => brightness);
  jest.mocked(Brightness.setBrightnessAsync).mockImplementation(async (value) => {
    brightness = value;
  });
});

test('sets the maximum brightness', async () => {
  await createDeviceDisplay().maximizeBrightness();

  expect(brightness).toBe(1);
});

testOnAndroid('returns control to the system brightness', async () => {
  await createDeviceDisplay().restoreBrightness();

  expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalledTimes(1);
});

testOnIos('restores the saved brightness after overlapping calls', async () => {
  const { maximizeBrightness, restoreBrightness } = createDeviceDisplay();
  await Promise.all([maximizeBrightness(), maximizeBrightness(), restoreBrightness()]);

  expect(brightness).toBe(0.3);
});

testOnIos('saves the brightness again after a restore', async () => {
  const { maximizeBrightness, restoreBrightness } = createDeviceDisplay();
  await Promise.all([maximizeBrightness(), restoreBrightness()]);
  brightness = 0.6;
  await Promise.all([maximizeBrightness(), restoreBrightness()]);

  expect(brightness).toBe(0.6);
});
