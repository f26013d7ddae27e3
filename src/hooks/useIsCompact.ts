import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MAX_COMPACT_HEIGHT = 740;

/** True on phones that are too short for the full-size layout. */
export function useIsCompact(): boolean {
  return useSafeAreaFrame().height <= MAX_COMPACT_HEIGHT;
}
