import type { ReactElement } from 'react';

import { HomeLayout, type HomePageProps } from './HomeLayout';
import { RacePanel } from '../../components/race/RacePanel';
import { MenuRow } from '../../components/ui/MenuRow';
import { OutlinedGroup } from '../../components/ui/OutlinedGroup';
import { StatusPill } from '../../components/ui/StatusPill';
import type { FinishedRace } from '../../domain/race';

interface Props extends HomePageProps {
  race: FinishedRace;
}

export function FinishedHome({ navigation, isCovered, race }: Props): ReactElement {
  return (
    <HomeLayout
      isCovered={isCovered}
      status={<StatusPill label="Finished" icon="flag" tone="success" />}
      mainAction={{
        label: 'Show result code',
        icon: 'qr-code',
        onPress: () => navigation.navigate('Result'),
      }}
    >
      <RacePanel race={race} lastPassage={null} />
      <OutlinedGroup>
        <MenuRow label="Passages" icon="list" onPress={() => navigation.navigate('Passages')} />
        <MenuRow
          label="New race"
          icon="add-circle-outline"
          onPress={() => navigation.navigate('NewRace')}
        />
      </OutlinedGroup>
    </HomeLayout>
  );
}
