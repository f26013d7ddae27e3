import { useState } from 'react';

import { useServices } from '../contexts/ServicesContext';

interface ClockNotice {
  isNoticeOpen: boolean;
  dismissNotice: () => void;
}

/** The one-time notice for iOS, which does not expose its automatic time setting. */
export function useClockNotice(): ClockNotice {
  const { platform, raceService, logError } = useServices();
  const { isClockNoticeDismissed } = raceService.store.getSnapshot();
  const [isNoticeOpen, setIsNoticeOpen] = useState(platform === 'ios' && !isClockNoticeDismissed);

  // If the write fails, the notice shows again at the next launch.
  function dismissNotice(): void {
    setIsNoticeOpen(false);
    raceService.dismissClockNotice().catch(logError);
  }

  return { isNoticeOpen, dismissNotice };
}
