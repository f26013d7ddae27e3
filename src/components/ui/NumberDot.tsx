import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { radius, spacing } from '../../theme/metrics';

import { AppText } from './AppText';

/** A circle of `size` points that widens for long numbers. */
export function NumberDot({ value, size }: { value: number; size: number }): ReactElement {
  const { foreground, background } = useAppTheme().palette.tones.success;
  return (
    <View style={[styles.dot, { minWidth: size, minHeight: size, backgroundColor: background }]}>
      <AppText variant="captionStrong" color={foreground}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
  },
});
