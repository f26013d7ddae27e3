import { useEffect, useState, type ReactNode } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { NewerSchemaError } from '../../services/storage/migrations';
import { BrandBar } from '../layout/BrandBar';
import { FailurePage } from '../layout/FailurePage';
import { Page } from '../layout/Page';

const FAILURE_MESSAGES = {
  failed:
    'Nothing has been deleted. Free some space on this phone, then try again. Do not uninstall Trailstamp: that would erase the race.',
  newerSchema:
    'Nothing has been deleted. Your race was saved by a newer version of Trailstamp. Update the app, then try again.',
};

/** Renders its children only after the stored race has loaded. */
export function RaceLoader({ children }: { children: ReactNode }): ReactNode {
  const { raceService, logError } = useServices();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed' | 'newerSchema'>('loading');

  useEffect(() => {
    if (status !== 'loading') return;
    raceService.loadRace().then(
      () => setStatus('loaded'),
      (error: unknown) => {
        logError(error);
        setStatus(error instanceof NewerSchemaError ? 'newerSchema' : 'failed');
      },
    );
  }, [status, raceService, logError]);

  if (status === 'loaded') return children;
  if (status === 'loading') return <Page header={<BrandBar />} />;
  return (
    <FailurePage
      header={<BrandBar />}
      title="Could not open your race"
      message={FAILURE_MESSAGES[status]}
      onRetry={() => setStatus('loading')}
    />
  );
}
