import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

import type { SystemSettingsService } from '../types';

export const deviceSystemSettings: SystemSettingsService = {
  /** iOS can open only the app's own page. Android rejects while an earlier call is pending. */
  async openDateSettings() {
    if (Platform.OS === 'android') await startActivityAsync(ActivityAction.DATE_SETTINGS);
    else await Linking.openSettings();
  },
  openAppSettings: () => Linking.openSettings(),
};
