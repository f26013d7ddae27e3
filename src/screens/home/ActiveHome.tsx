import type { ReactElement } from 'react';

import { RaceOverview } from '../../components/race/RaceOverview';
import { MenuRow } from '../../components/ui/MenuRow';
import { OutlinedGroup } from '../../components/ui/OutlinedGroup';
import { StatusPill } from '../../components/ui/StatusPill';
import { useClockState } from '../../hooks/useClockState';

import { HomeLayout, type HomePageProps } from './HomeLayout';

interface Props extends HomePageProps {
  onFinish: () => void;
}

export function ActiveHome({ openScreen, isCovered, onFinish }: Props): ReactElement {
  const { clockState, recheckClock } = useClockState();

  function openScanner(): void {
    openScreen(recheckClock().ok ? 'ControlPointScanner' : 'ClockBlocked');
  }

  return (
    <HomeLayout
      isCovered={isCovered}
      status={
        clockState.ok ? (
          <StatusPill label="Clock OK" icon="shield-checkmark" tone="success" />
        ) : (
          <StatusPill label="Clock Blocked" icon="warning" tone="error" />
        )
      }
      mainAction={{ label: 'Scan control point', icon: 'scan-outline', onPress: openScanner }}
    >
      <RaceOverview />
      <OutlinedGroup>
        <MenuRow label="Passages" icon="list" onPress={() => openScreen('Passages')} />
        <MenuRow
          label="Verification code"
          icon="key-outline"
          onPress={() => openScreen('PublicKey')}
        />
        <MenuRow label="Finish race" icon="flag-outline" onPress={onFinish} />
      </OutlinedGroup>
    </HomeLayout>
  );
}
