import type { ReactElement } from 'react';

import { RecoveryBoundary } from './src/components/layout/RecoveryBoundary';
import { SystemTheme } from './src/components/layout/SystemTheme';
import { RaceLoader } from './src/components/race/RaceLoader';
import { MissedScanHost } from './src/components/scanner/MissedScanHost';
import { ServicesProvider } from './src/contexts/ServicesContext';
import { RootStack } from './src/navigation/RootStack';
import type { AppServices } from './src/services/types';

export function App({ services }: { services: AppServices }): ReactElement {
  return (
    <ServicesProvider services={services}>
      <SystemTheme>
        <RecoveryBoundary>
          <RaceLoader>
            <MissedScanHost>
              <RootStack />
            </MissedScanHost>
          </RaceLoader>
        </RecoveryBoundary>
      </SystemTheme>
    </ServicesProvider>
  );
}
