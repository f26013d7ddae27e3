import { useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import type { ClockState } from '../domain/clock';

import { useIsScreenActive } from './useIsScreenActive';

interface ClockCheck {
  clockState: ClockState;
  recheckClock: () => ClockState;
}

/** Checks the clock on mount, on focus, on return to the foreground, and on request. */
export function useClockState(): ClockCheck {
  const { raceService } = useServices();
  const isScreenActive = useIsScreenActive();
  const [clockState, setClockState] = useState(() => raceService.checkClock());
  const [wasScreenActive, setWasScreenActive] = useState(isScreenActive);

  function recheckClock(): ClockState {
    const currentState = raceService.checkClock();
    setClockState(currentState);
    return currentState;
  }

  // Checked during render, so that the camera never mounts on an outdated result.
  if (isScreenActive !== wasScreenActive) {
    setWasScreenActive(isScreenActive);
    if (isScreenActive) recheckClock();
  }
  return { clockState, recheckClock };
}
