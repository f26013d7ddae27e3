import { startActivityAsync } from 'expo-intent-launcher';
import { Linking } from 'react-native';

import { testOnAndroid, testOnIos } from '../../../../test/support/platformTests';
import { deviceSystemSettings } from '../systemSettings';

jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { DATE_SETTINGS: 'android.settings.DATE_SETTINGS' },
  startActivityAsync: jest.fn(),
}));

testOnAndroid('opens the date settings activity', async () => {
  await deviceSystemSettings.openDateSettings();

  expect(startActivityAsync).toHaveBeenCalledWith('android.settings.DATE_SETTINGS');
});

testOnIos("opens the app's settings page for the date settings", async () => {
  await deviceSystemSettings.openDateSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
