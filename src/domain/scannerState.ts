export type RejectionReason = 'notTeamCode' | 'isTeamCode' | 'notControlPointCode';

interface Rejection {
  /** Distinguishes consecutive rejections with the same reason. */
  id: number;
  reason: RejectionReason;
}

/** `Result` is what the scanner shows while paused: a scan outcome or a team to confirm. */
export type ScannerState<Result> =
  | { phase: 'searching'; rejection: Rejection | null }
  | { phase: 'saving' }
  | { phase: 'paused'; result: Result };

export type ScannerAction<Result> =
  | { type: 'reject'; reason: RejectionReason }
  | { type: 'clearRejection' }
  | { type: 'startSave' }
  | { type: 'pause'; result: Result }
  | { type: 'resume' };

export const INITIAL_SCANNER_STATE = { phase: 'searching', rejection: null } as const;

export function reduceScannerState<Result>(
  state: ScannerState<Result>,
  action: ScannerAction<Result>,
): ScannerState<Result> {
  switch (action.type) {
    case 'reject':
      if (state.phase !== 'searching') return state;
      return { ...state, rejection: { id: (state.rejection?.id ?? 0) + 1, reason: action.reason } };
    case 'clearRejection':
      return state.phase === 'searching' ? INITIAL_SCANNER_STATE : state;
    case 'startSave':
      return { phase: 'saving' };
    case 'pause':
      return { phase: 'paused', result: action.result };
    case 'resume':
      return state.phase === 'paused' ? INITIAL_SCANNER_STATE : state;
  }
}
