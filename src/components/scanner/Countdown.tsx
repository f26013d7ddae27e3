import type { ReactElement } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';

import { useAnimationProgress } from '../../hooks/useAnimationProgress';
import { useTimeout } from '../../hooks/useTimeout';

const PAUSE_MS = 2_000;

interface Props {
  color: string;
  onElapsed: () => void;
}

/** A bar that shrinks for `PAUSE_MS`, then calls `onElapsed`. Unmounting cancels the call. */
export function Countdown({ color, onElapsed }: Props): ReactElement {
  const progress = useAnimationProgress(PAUSE_MS, Easing.linear);
  const scaleX = progress.interpolate({ inputRange: [0, 1], outputRange: [1, 0] });
  useTimeout(onElapsed, PAUSE_MS);

  return (
    <Animated.View style={[styles.bar, { backgroundColor: color, transform: [{ scaleX }] }]} />
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 6,
    opacity: 0.45,
    transformOrigin: 'left',
  },
});
