import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import type { HapticPattern, HapticsService } from '../types';

const PLAY_HAPTIC: Record<HapticPattern, () => Promise<void>> = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  info: () => impactAsync(ImpactFeedbackStyle.Heavy),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  tick: () => impactAsync(ImpactFeedbackStyle.Light),
};

// A scan outcome also vibrates: iOS disables haptics while the camera runs, and Android's are
// faint and nearly alike. Android alternates pause and pulse durations in milliseconds. iOS takes
// the delay before each pulse, whose length is fixed.
const VIBRATIONS: Partial<Record<HapticPattern, { android: number[]; ios: number[] }>> = {
  success: { android: [0, 400], ios: [0] },
  info: { android: [0, 100, 500, 100], ios: [0, 1000] },
  warning: { android: [0, 150, 100, 150], ios: [0, 500] },
  error: { android: [0, 300, 120, 300, 120, 300], ios: [0, 500, 500] },
};

export const deviceHaptics: HapticsService = {
  async playPattern(pattern) {
    // On Android, the later of the two replaces the earlier.
    await PLAY_HAPTIC[pattern]();
    const vibration = VIBRATIONS[pattern];
    if (vibration) Vibration.vibrate(Platform.OS === 'ios' ? vibration.ios : vibration.android);
  },
};
