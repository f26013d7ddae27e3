import { useEffect, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import type { CameraPermission } from '../services/types';

import { useIsScreenActive } from './useIsScreenActive';

interface CameraPermissionControl {
  /** Null until the first read completes. */
  permission: CameraPermission | null;
  requestPermission: () => void;
}

const UNREADABLE_PERMISSION: CameraPermission = { status: 'denied', canAskAgain: true };

/** Reads the permission again whenever the screen becomes active, such as after Settings. */
export function useCameraPermission(): CameraPermissionControl {
  const { camera, logError } = useServices();
  const isScreenActive = useIsScreenActive();
  const [permission, setPermission] = useState<CameraPermission | null>(null);

  useEffect(() => {
    if (!isScreenActive) return;
    camera.getPermission().then(setPermission, (error: unknown) => {
      logError(error);
      setPermission(UNREADABLE_PERMISSION);
    });
  }, [camera, isScreenActive, logError]);

  return {
    permission,
    requestPermission: () => void camera.requestPermission().then(setPermission, logError),
  };
}
