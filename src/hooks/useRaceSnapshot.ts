import { useSyncExternalStore } from 'react';

import { useServices } from '../contexts/ServicesContext';
import type { Race } from '../domain/race';
import type { RaceSnapshot } from '../services/storage/raceStorage';

export function useRaceSnapshot(): RaceSnapshot {
  const { store } = useServices().raceService;
  return useSyncExternalStore(store.subscribe, store.getSnapshot);
}

/** Unlike `useRaceSnapshot`, this does not render again for each passage. */
export function useRaceState(): Race['state'] | 'none' {
  const { store } = useServices().raceService;
  return useSyncExternalStore(store.subscribe, () => store.getSnapshot().race?.state ?? 'none');
}
