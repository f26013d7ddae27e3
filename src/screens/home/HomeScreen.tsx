import { useState, type ReactElement } from 'react';

import { ClockNoticeDialog } from '../../components/race/ClockNoticeDialog';
import { FinishDialog } from '../../components/race/FinishDialog';
import { useClockNotice } from '../../hooks/useClockNotice';
import { useRaceState } from '../../hooks/useRaceSnapshot';
import type { RouteParams, ScreenProps } from '../../navigation/routes';

import { ActiveHome } from './ActiveHome';
import { EmptyHome } from './EmptyHome';
import { FinishedHome } from './FinishedHome';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const raceState = useRaceState();
  const { isNoticeOpen, dismissNotice } = useClockNotice();
  const [isFinishOpen, setIsFinishOpen] = useState(false);
  const pageProps = { openScreen, isCovered: isNoticeOpen || isFinishOpen };

  // A second tap during the transition must not stack another screen.
  function openScreen(name: keyof RouteParams): void {
    if (navigation.isFocused()) navigation.navigate(name);
  }

  function showResult(): void {
    setIsFinishOpen(false);
    openScreen('Result');
  }

  return (
    <>
      {raceState === 'none' && <EmptyHome {...pageProps} />}
      {raceState === 'active' && (
        <ActiveHome {...pageProps} onFinish={() => setIsFinishOpen(navigation.isFocused())} />
      )}
      {raceState === 'finished' && <FinishedHome {...pageProps} />}
      {isNoticeOpen && <ClockNoticeDialog onDismiss={dismissNotice} />}
      {isFinishOpen && (
        <FinishDialog onCancel={() => setIsFinishOpen(false)} onFinished={showResult} />
      )}
    </>
  );
}
