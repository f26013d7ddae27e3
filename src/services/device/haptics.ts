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

// iOS disables haptics while the camera runs and in Low Power Mode, so it also vibrates.
// Each number is the delay in milliseconds before a pulse of fixed length.
const IOS_PULSE_DELAYS: Partial<Record<HapticPattern, number[]>> = {
  success: [0],
  info: [0, 1000],
  warning: [0, 500],
  error: [0, 500, 500],
};

export const deviceHaptics: HapticsService = {
  playPattern(pattern) {
    const pulseDelays = IOS_PULSE_DELAYS[pattern];
    if (Platform.OS === 'ios' && pulseDelays) Vibration.vibrate(pulseDelays);
    return PLAY_HAPTIC[pattern]();
  },
};
