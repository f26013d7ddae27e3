import { useEffect } from 'react';

import { useServices } from '../contexts/ServicesContext';

import { useIsScreenActive } from './useIsScreenActive';

/** Keeps the display on and at maximum brightness while the screen is active. */
export function useCodeDisplay(): void {
  const { display, logError } = useServices();
  const isScreenActive = useIsScreenActive();
  useEffect(() => {
    if (!isScreenActive) return;
    display.maximizeBrightness().catch(logError);
    display.activateKeepAwake().catch(logError);
    return () => {
      display.restoreBrightness().catch(logError);
      display.deactivateKeepAwake().catch(logError);
    };
  }, [display, isScreenActive, logError]);
}
