import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { radius } from '../../theme/metrics';

/** A bordered card with a divider between its children. */
export function OutlinedGroup({ children }: { children: ReactNode }): ReactElement {
  const { palette } = useAppTheme();
  return (
    <View
      style={[styles.group, { backgroundColor: palette.surface, borderColor: palette.outline }]}
    >
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={[styles.divider, { backgroundColor: palette.outline }]} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: radius.card, borderWidth: 1, overflow: 'hidden' },
  divider: { height: 1 },
});
