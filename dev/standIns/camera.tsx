import { memo, type ReactElement } from 'react';

import { deviceCamera } from '../../src/services/device/camera';
import type { CameraPermission, CameraPreviewProps, CameraService } from '../../src/services/types';
import { getPreviewState, updatePreviewState, usePreviewState } from '../previewState';

import { FakeScanner } from './fakeScanner';

export const previewCamera: CameraService = {
  getPermission: () =>
    usesBrowserPermission() ? deviceCamera.getPermission() : getFakePermission(),
  requestPermission() {
    if (usesBrowserPermission()) return deviceCamera.requestPermission();
    updatePreviewState({ cameraPermission: 'granted' });
    return getFakePermission();
  },
  Preview: memo(SelectedCamera),
};

function usesBrowserPermission(): boolean {
  const { isRealCamera, cameraPermission } = getPreviewState();
  return isRealCamera && cameraPermission === 'granted';
}

function getFakePermission(): Promise<CameraPermission> {
  const status = getPreviewState().cameraPermission;
  return Promise.resolve({ status, canAskAgain: status !== 'denied' });
}

function SelectedCamera(props: CameraPreviewProps): ReactElement {
  const isRealCamera = usePreviewState((state) => state.isRealCamera);
  if (getPreviewState().shouldRenderThrow) throw new Error('Injected render error');
  return isRealCamera ? <deviceCamera.Preview {...props} /> : <FakeScanner {...props} />;
}
