import { useEffect, useState } from 'react';
import { Animated, type EasingFunction } from 'react-native';

import { useAppTheme } from './useAppTheme';

/** Runs from 0 to 1 after mount. With reduced motion it starts at 1. */
export function useAnimationProgress(duration: number, easing: EasingFunction): Animated.Value {
  const isAnimated = useAppTheme().animation.scale > 0;
  const [progress] = useState(() => new Animated.Value(isAnimated ? 0 : 1));
  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration,
      easing,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress, duration, easing]);
  return progress;
}
