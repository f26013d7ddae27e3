import type { ReactElement } from 'react';

import { RaceOverview } from '../../components/race/RaceOverview';
import { MenuRow } from '../../components/ui/MenuRow';
import { OutlinedGroup } from '../../components/ui/OutlinedGroup';
import { StatusPill } from '../../components/ui/StatusPill';

import { HomeLayout, type HomePageProps } from './HomeLayout';

export function FinishedHome({ openScreen, isCovered }: HomePageProps): ReactElement {
  return (
    <HomeLayout
      isCovered={isCovered}
      status={<StatusPill label="Finished" icon="flag" tone="success" />}
      mainAction={{
        label: 'Show result code',
        icon: 'qr-code',
        onPress: () => openScreen('Result'),
      }}
    >
      <RaceOverview />
      <OutlinedGroup>
        <MenuRow label="Passages" icon="list" onPress={() => openScreen('Passages')} />
        <MenuRow label="New race" icon="add-circle-outline" onPress={() => openScreen('NewRace')} />
      </OutlinedGroup>
    </HomeLayout>
  );
}
