import { useCallback, useLayoutEffect, useRef, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import type { ClockSample } from '../domain/clock';
import { PresentationTracker } from '../domain/presentationTracker';
import { parseScanCode, type ScanResult } from '../domain/scanCode';
import {
  INITIAL_SCANNER_STATE,
  reduceScannerState,
  type ScannerAction,
  type ScannerState,
} from '../domain/scannerState';

export interface Scanner<Result> {
  state: ScannerState<Result>;
  dispatch: (action: ScannerAction<Result>) => void;
  /** The camera callback. Its identity is stable. */
  handleFrame: (text: string) => void;
  /** Resumes and ends all presentations, so that a code still in view is read again. */
  retryScan: () => void;
}

/** Calls `onCode` once per presentation, and only while the scanner is searching. */
export function useScanner<Result>(
  onCode: (code: ScanResult, sample: ClockSample) => void,
): Scanner<Result> {
  const { clock } = useServices();
  const [presentations] = useState(() => new PresentationTracker());
  const [state, setState] = useState<ScannerState<Result>>(INITIAL_SCANNER_STATE);
  // Frames arrive faster than React renders, so the callback reads these refs.
  const stateRef = useRef(state);
  const handledTextRef = useRef<string | null>(null);
  const onCodeRef = useRef(onCode);
  useLayoutEffect(() => {
    onCodeRef.current = onCode;
  });

  const dispatch = useCallback((action: ScannerAction<Result>) => {
    stateRef.current = reduceScannerState(stateRef.current, action);
    // Saving looks like searching, and a render would delay the write's statements.
    if (stateRef.current.phase !== 'saving') setState(stateRef.current);
  }, []);

  const handleFrame = useCallback(
    (text: string) => {
      const sample = clock.readSample();
      if (presentations.extendPresentation(text, sample.uptimeMs)) return;
      if (stateRef.current.phase !== 'searching') {
        // The handled code is back in view. It must not be read again when the scanner resumes.
        if (text === handledTextRef.current) presentations.startPresentation(text, sample.uptimeMs);
        return;
      }
      presentations.startPresentation(text, sample.uptimeMs);
      handledTextRef.current = text;
      onCodeRef.current(parseScanCode(text), sample);
    },
    [clock, presentations],
  );

  function retryScan(): void {
    presentations.endPresentations();
    dispatch({ type: 'resume' });
  }

  return { state, dispatch, handleFrame, retryScan };
}
