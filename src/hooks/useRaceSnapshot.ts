import { useSyncExternalStore } from 'react';

import { useServices } from '../contexts/ServicesContext';
import type { RaceSnapshot } from '../services/storage/raceStorage';

export function useRaceSnapshot(): RaceSnapshot {
  const { store } = useServices().raceService;
  return useSyncExternalStore(store.subscribe, store.getSnapshot);
}
