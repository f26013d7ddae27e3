import { useCallback, useState } from 'react';

import { useIsScreenActive } from './useIsScreenActive';
import { useTimeout } from './useTimeout';

// Android reports no error for a camera that another app holds; it just never becomes ready.
const START_TIMEOUT_MS = 10_000;

interface CameraStatus {
  shouldMountCamera: boolean;
  isReady: boolean;
  isTorchOn: boolean;
  handleReady: () => void;
  toggleTorch: () => void;
}

/** The camera runs only while the screen is active, and each mount starts with the torch off. */
export function useCameraStatus(onStartTimeout: (error: Error) => void): CameraStatus {
  const isScreenActive = useIsScreenActive();
  const [isReady, setIsReady] = useState(false);
  // On iOS, a torch that is on at mount may switch off (expo/expo#36352).
  const [isTorchOn, setIsTorchOn] = useState(false);
  const handleReady = useCallback(() => setIsReady(true), []);
  if (!isScreenActive && isReady) {
    setIsReady(false);
    setIsTorchOn(false);
  }

  useTimeout(
    () => onStartTimeout(new Error(`onCameraReady was not called within ${START_TIMEOUT_MS} ms`)),
    isScreenActive && !isReady ? START_TIMEOUT_MS : null,
  );

  return {
    shouldMountCamera: isScreenActive,
    isReady,
    isTorchOn,
    handleReady,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
  };
}
