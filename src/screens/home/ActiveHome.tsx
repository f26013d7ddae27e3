import type { ReactElement } from 'react';

import { HomeLayout, type HomePageProps } from './HomeLayout';
import { RacePanel } from '../../components/race/RacePanel';
import { Callout } from '../../components/ui/Callout';
import { MenuRow } from '../../components/ui/MenuRow';
import { OutlinedGroup } from '../../components/ui/OutlinedGroup';
import { StatusPill } from '../../components/ui/StatusPill';
import type { ActiveRace, Passage } from '../../domain/race';
import { useClockState } from '../../hooks/useClockState';

interface Props extends HomePageProps {
  race: ActiveRace;
  lastPassage: Passage | null;
  onFinish: () => void;
}

export function ActiveHome({ navigation, race, lastPassage, ...props }: Props): ReactElement {
  const { clockState, recheckClock } = useClockState();

  function openScanner(): void {
    if (recheckClock().ok) navigation.navigate('ControlPointScanner');
    else navigation.navigate('ClockBlocked', {});
  }

  return (
    <HomeLayout
      isCovered={props.isCovered}
      status={
        clockState.ok ? (
          <StatusPill label="Clock OK" icon="shield-checkmark" tone="success" />
        ) : (
          <StatusPill label="Clock Blocked" icon="warning" tone="error" />
        )
      }
      mainAction={{ label: 'Scan control point', icon: 'scan-outline', onPress: openScanner }}
    >
      <RacePanel race={race} lastPassage={lastPassage} />
      {!lastPassage && (
        <Callout
          tone="info"
          icon="flask-outline"
          title="Try it before the start."
          detail="Scan the Test code: it is never recorded."
        />
      )}
      <OutlinedGroup>
        <MenuRow label="Passages" icon="list" onPress={() => navigation.navigate('Passages')} />
        <MenuRow
          label="Verification code"
          icon="key-outline"
          onPress={() => navigation.navigate('PublicKey')}
        />
        <MenuRow label="Finish race" icon="flag-outline" onPress={props.onFinish} />
      </OutlinedGroup>
    </HomeLayout>
  );
}
