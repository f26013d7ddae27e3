import { createContext, use, useEffect, useMemo, type ReactElement, type ReactNode } from 'react';

import { RaceService } from '../services/raceService';
import type { AppServices } from '../services/types';

interface ServicesContextValue extends AppServices {
  raceService: RaceService;
}

const ServicesContext = createContext<ServicesContextValue | null>(null);

interface Props {
  services: AppServices;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: Props): ReactElement {
  const value = useMemo(
    () => ({ ...services, raceService: new RaceService(services) }),
    [services],
  );
  useEffect(() => () => void value.raceService.store.close(), [value]);
  return <ServicesContext value={value}>{children}</ServicesContext>;
}

export function useServices(): ServicesContextValue {
  const value = use(ServicesContext);
  if (!value) throw new Error('useServices requires a ServicesProvider ancestor');
  return value;
}
