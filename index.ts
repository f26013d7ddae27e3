import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from './App';
import { deviceCamera } from './src/services/device/camera';
import { deviceClock } from './src/services/device/clock';
import { deviceCrypto } from './src/services/device/crypto';
import { openDeviceDatabase } from './src/services/device/database';
import { createDeviceDisplay } from './src/services/device/display';
import { deviceHaptics } from './src/services/device/haptics';
import { deviceSystemSettings } from './src/services/device/systemSettings';
import type { AppServices } from './src/services/types';

const services: AppServices = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  openDatabase: openDeviceDatabase,
  clock: deviceClock,
  crypto: deviceCrypto,
  camera: deviceCamera,
  haptics: deviceHaptics,
  display: createDeviceDisplay(),
  systemSettings: deviceSystemSettings,
  logError: (error) => console.warn(error),
};

function Root(): ReactElement {
  return createElement(
    SafeAreaProvider,
    { initialMetrics: initialWindowMetrics },
    createElement(App, { services }),
  );
}

registerRootComponent(Root);
