import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

// The title bar, the tabs, the pager controls and the compact summary.
const CONTROLS_HEIGHT = 244;

/** The largest code that fits on screen together with its controls. */
export function useCodeSize(): number {
  const { width, height } = useSafeAreaFrame();
  const { top, bottom } = useSafeAreaInsets();
  return Math.min(width, height - top - bottom - CONTROLS_HEIGHT);
}
