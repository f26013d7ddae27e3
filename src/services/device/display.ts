import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import { createSerialQueue } from '../serialQueue';
import type { DisplayService } from '../types';

const KEEP_AWAKE_TAG = 'code-display';

export function createDeviceDisplay(): DisplayService {
  // A restore must not overtake the call that saves the brightness.
  const enqueueTask = createSerialQueue();
  let savedBrightness: number | null = null;

  async function maximizeBrightness(): Promise<void> {
    if (Platform.OS === 'ios') savedBrightness ??= await getBrightnessAsync();
    await setBrightnessAsync(1);
  }

  // Android overrides brightness per window. iOS changes the system value, which persists.
  async function restoreBrightness(): Promise<void> {
    if (Platform.OS === 'android') return restoreSystemBrightnessAsync();
    if (savedBrightness !== null) await setBrightnessAsync(savedBrightness);
    savedBrightness = null;
  }

  return {
    maximizeBrightness: () => enqueueTask(maximizeBrightness),
    restoreBrightness: () => enqueueTask(restoreBrightness),
    activateKeepAwake: () => activateKeepAwakeAsync(KEEP_AWAKE_TAG),
    deactivateKeepAwake: () => deactivateKeepAwake(KEEP_AWAKE_TAG),
  };
}
