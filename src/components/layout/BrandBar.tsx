import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, targetSize } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { ControlFlag } from '../ui/ControlFlag';

export function BrandBar({ trailing }: { trailing?: ReactNode }): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.brand}>
        <ControlFlag size={32} />
        <AppText role="heading" variant="header">
          Trailstamp
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  // The trailing element wraps below the name if both do not fit.
  bar: {
    minHeight: targetSize.button,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
