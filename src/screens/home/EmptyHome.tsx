import type { ReactElement } from 'react';

import { WelcomePanel } from '../../components/race/WelcomePanel';
import { NumberedSteps } from '../../components/ui/NumberedSteps';

import { HomeLayout, type HomePageProps } from './HomeLayout';

const RACE_STEPS = [
  'Scan your team code',
  'Scan each control point',
  'Show your result code at the finish',
];

export function EmptyHome({ openScreen, isCovered }: HomePageProps): ReactElement {
  return (
    <HomeLayout
      isCovered={isCovered}
      mainAction={{
        label: 'Scan team code',
        icon: 'scan-outline',
        onPress: () => openScreen('TeamScanner'),
      }}
    >
      <WelcomePanel />
      <NumberedSteps steps={RACE_STEPS} />
    </HomeLayout>
  );
}
