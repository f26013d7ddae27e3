import { createContext } from 'react';

import type { MissedScan } from '../domain/scanOutcome';

/** Reports a scan that failed after its scanner was closed. */
export const MissedScanContext = createContext<(missedScan: MissedScan) => void>(() => {
  throw new Error('MissedScanContext requires a MissedScanHost ancestor');
});
