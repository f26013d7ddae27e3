import { deviceCrypto } from '../../src/services/device/crypto';
import type { AppServices } from '../../src/services/types';
import { previewClock, updatePreviewState } from '../previewState';

import { previewCamera } from './camera';
import { openPreviewDatabase } from './database';

export function createPreviewServices(): AppServices {
  return {
    platform: previewClock.state.platform,
    openDatabase: openPreviewDatabase,
    clock: previewClock,
    crypto: deviceCrypto,
    camera: previewCamera,
    haptics: { playPattern: (pattern) => reportDeviceCall(`Haptic pattern: ${pattern}`) },
    display: {
      maximizeBrightness: () => reportDeviceCall('Brightness set to maximum'),
      restoreBrightness: () => reportDeviceCall('Brightness restored'),
      activateKeepAwake: () => Promise.resolve(),
      deactivateKeepAwake: () => Promise.resolve(),
    },
    systemSettings: {
      openDateSettings: () => reportDeviceCall('Date settings opened'),
      openAppSettings: () => reportDeviceCall('App settings opened'),
    },
    logError: (error) => console.warn(error),
  };
}

function reportDeviceCall(description: string): Promise<void> {
  updatePreviewState({ lastDeviceCall: description });
  return Promise.resolve();
}
