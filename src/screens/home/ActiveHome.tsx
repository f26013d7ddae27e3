import type { ReactElement } from 'react';

import { HomeLayout, type HomePageProps } from './HomeLayout';
import { RaceOverview } from '../../components/race/RaceOverview';
import { MenuRow } from '../../components/ui/MenuRow';
import { OutlinedGroup } from '../../components/ui/OutlinedGroup';
import { StatusPill } from '../../components/ui/StatusPill';
import { useClockState } from '../../hooks/useClockState';

interface Props extends HomePageProps {
  onFinish: () => void;
}

export function ActiveHome({ navigation, isCovered, onFinish }: Props): ReactElement {
  const { clockState, recheckClock } = useClockState();

  function openScanner(): void {
    if (recheckClock().ok) navigation.navigate('ControlPointScanner');
    else navigation.navigate('ClockBlocked', {});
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
        <MenuRow label="Passages" icon="list" onPress={() => navigation.navigate('Passages')} />
        <MenuRow
          label="Verification code"
          icon="key-outline"
          onPress={() => navigation.navigate('PublicKey')}
        />
        <MenuRow label="Finish race" icon="flag-outline" onPress={onFinish} />
      </OutlinedGroup>
    </HomeLayout>
  );
}
