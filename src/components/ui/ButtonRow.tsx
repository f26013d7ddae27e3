import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';

interface Props {
  minButtonWidth: `${number}%`;
  children: ReactNode;
}

/** Buttons side by side, or stacked when their labels do not fit in one row. */
export function ButtonRow({ minButtonWidth, children }: Props): ReactElement {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((button, index) => (
        <View key={index} style={[styles.cell, { minWidth: minButtonWidth }]}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.gap, rowGap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
