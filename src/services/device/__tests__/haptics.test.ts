import { impactAsync, notificationAsync } from 'expo-haptics';
import { Vibration } from 'react-native';

import { deviceHaptics } from '../haptics';

jest.mock('expo-haptics');

const vibrateSpy = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => undefined);

beforeEach(async () => {
  jest.clearAllMocks();
  for (const pattern of ['success', 'info', 'warning', 'error']) {
    await deviceHaptics.playPattern(pattern);
  }
});

test('the four scan outcomes have different haptics', () => {
  const calls = [...impactAsync.mock.calls, ...notificationAsync.mock.calls];

  expect(new Set(calls.map(String)).size).toBe(4);
});

test('the four scan outcomes also have different vibrations', () => {
  expect(new Set(vibrateSpy.mock.calls.map(String)).size).toBe(4);
});
