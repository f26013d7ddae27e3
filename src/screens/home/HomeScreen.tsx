import { useState, type ReactElement } from 'react';

import { ActiveHome } from './ActiveHome';
import { EmptyHome } from './EmptyHome';
import { FinishedHome } from './FinishedHome';
import { ClockNoticeDialog } from '../../components/race/ClockNoticeDialog';
import { FinishDialog } from '../../components/race/FinishDialog';
import { useClockNotice } from '../../hooks/useClockNotice';
import { useRaceState } from '../../hooks/useRaceSnapshot';
import type { ScreenProps } from '../../navigation/routes';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const raceState = useRaceState();
  const { isNoticeOpen, dismissNotice } = useClockNotice();
  const [isFinishOpen, setIsFinishOpen] = useState(false);
  const pageProps = { navigation, isCovered: isNoticeOpen || isFinishOpen };

  function showResult(): void {
    setIsFinishOpen(false);
    navigation.navigate('Result');
  }

  return (
    <>
      {raceState === 'none' && <EmptyHome {...pageProps} />}
      {raceState === 'active' && (
        <ActiveHome {...pageProps} onFinish={() => setIsFinishOpen(true)} />
      )}
      {raceState === 'finished' && <FinishedHome {...pageProps} />}
      {isNoticeOpen && <ClockNoticeDialog onDismiss={dismissNotice} />}
      {isFinishOpen && (
        <FinishDialog onCancel={() => setIsFinishOpen(false)} onFinished={showResult} />
      )}
    </>
  );
}
