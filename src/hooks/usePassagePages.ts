import { useEffect, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import type { Passage } from '../domain/race';

const FIRST_PAGE_SIZE = 30;

interface PassagePages {
  /** Ordered by read time. Null until the first page has loaded. */
  passages: Passage[] | null;
  hasFailed: boolean;
  loadNextPage: () => void;
  retryLoad: () => void;
}

/** Loads the first passages, then doubles the range on demand, so opening time is constant. */
export function usePassagePages(): PassagePages {
  const { raceService, logError } = useServices();
  const [request, setRequest] = useState({ limit: FIRST_PAGE_SIZE });
  const [passages, setPassages] = useState<Passage[] | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    raceService.listPassages(request.limit).then(setPassages, (error: unknown) => {
      logError(error);
      setHasFailed(true);
    });
  }, [raceService, request, logError]);

  function loadNextPage(): void {
    if (passages?.length === request.limit) setRequest({ limit: request.limit * 2 });
  }

  function retryLoad(): void {
    setHasFailed(false);
    setRequest({ ...request });
  }

  return { passages, hasFailed, loadNextPage, retryLoad };
}
