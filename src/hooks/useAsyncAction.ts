import { useRef, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';

interface AsyncAction {
  /** Ignored while an earlier call is pending, so a double tap runs the action once. */
  runAction: () => void;
  isPending: boolean;
  hasFailed: boolean;
}

export function useAsyncAction(action: () => Promise<void>): AsyncAction {
  const { logError } = useServices();
  const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');
  const isPendingRef = useRef(false);

  async function runAction(): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setStatus('pending');
    try {
      await action();
      setStatus('idle');
    } catch (error) {
      logError(error);
      setStatus('failed');
    } finally {
      isPendingRef.current = false;
    }
  }

  return {
    runAction: () => void runAction(),
    isPending: status === 'pending',
    hasFailed: status === 'failed',
  };
}
