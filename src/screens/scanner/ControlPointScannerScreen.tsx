import { use, useEffect, type ReactElement } from 'react';

import { OutcomeBanner } from '../../components/scanner/OutcomeBanner';
import { getOutcomeContent } from '../../components/scanner/outcomeContent';
import { ScannerView } from '../../components/scanner/ScannerView';
import { MissedScanContext } from '../../contexts/MissedScanContext';
import { useServices } from '../../contexts/ServicesContext';
import type { ClockSample } from '../../domain/clock';
import type { ScanResult } from '../../domain/scanCode';
import type { BannerOutcome, ScanOutcome } from '../../domain/scanOutcome';
import { useClockState } from '../../hooks/useClockState';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useScanner } from '../../hooks/useScanner';
import type { ScreenProps } from '../../navigation/routes';
import { bannerColors } from '../../theme/palettes';

export function ControlPointScannerScreen({
  navigation,
}: ScreenProps<'ControlPointScanner'>): ReactElement | null {
  const { raceService, haptics, logError } = useServices();
  const reportMissedScan = use(MissedScanContext);
  const { clockState } = useClockState();
  const isScreenActive = useIsScreenActive();
  const scanner = useScanner<BannerOutcome>(handleCode);
  const { state, dispatch } = scanner;
  const outcome = state.phase === 'paused' ? state.result : undefined;

  // A Test banner left open on a locked phone would hide the first real control point.
  useEffect(() => {
    if (!isScreenActive && outcome?.kind === 'testPassed') dispatch({ type: 'resume' });
  }, [isScreenActive, outcome, dispatch]);

  useEffect(() => {
    if (!clockState.ok) navigation.replace('ClockBlocked');
  }, [clockState.ok, navigation]);

  function handleCode(code: ScanResult, sample: ClockSample): void {
    if (code.kind === 'team') {
      dispatch({ type: 'reject', reason: 'isTeamCode' });
    } else if (code.kind === 'invalid') {
      dispatch({ type: 'reject', reason: 'notControlPointCode' });
    } else {
      dispatch({ type: 'startSave' });
      void raceService.recordScan(code, sample).then(showOutcome);
    }
  }

  function showOutcome(outcome: ScanOutcome): void {
    if (outcome.kind === 'raceInactive') return closeScanner();
    const isBlocked = outcome.kind === 'clockBlocked';
    haptics.playPattern(isBlocked ? 'error' : getOutcomeContent(outcome).tone).catch(logError);

    if (!navigation.isFocused()) {
      if (isBlocked || outcome.kind === 'saveFailed') reportMissedScan(outcome);
    } else if (isBlocked) {
      navigation.replace('ClockBlocked', { refusedScan: outcome });
    } else {
      dispatch({ type: 'pause', result: outcome });
    }
  }

  function closeScanner(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  if (!clockState.ok) return null;
  return (
    <ScannerView
      title="Scan control point"
      scanner={scanner}
      frameColor={outcome && bannerColors[getOutcomeContent(outcome).tone].frame}
      banner={
        outcome && (
          <OutcomeBanner
            outcome={outcome}
            onScanAnother={() => dispatch({ type: 'resume' })}
            onRetry={scanner.retryScan}
            onDone={closeScanner}
          />
        )
      }
    />
  );
}
