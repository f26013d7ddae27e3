import { useEffect, useState } from 'react';
import { flushSync } from 'react-dom';

/** True while the browser prints. The page renders synchronously, before the browser lays it out. */
export function useIsPrinting(): boolean {
  const [isPrinting, setIsPrinting] = useState(false);
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    window.addEventListener('beforeprint', () => flushSync(() => setIsPrinting(true)), { signal });
    window.addEventListener('afterprint', () => setIsPrinting(false), { signal });
    return () => controller.abort();
  }, []);
  return isPrinting;
}
