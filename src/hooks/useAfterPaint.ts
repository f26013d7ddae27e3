import { useEffect, useState } from 'react';

/** Resolves after the next frame, so that a busy state is visible before blocking work starts. */
export function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}

/** Becomes true one frame after `isEnabled` is first true, and stays true. */
export function useAfterPaint(isEnabled = true): boolean {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    if (isEnabled) void waitForPaint().then(() => setHasPainted(true));
  }, [isEnabled]);
  return hasPainted;
}
