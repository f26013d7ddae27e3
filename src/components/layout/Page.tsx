import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '../../hooks/useAppTheme';
import { spacing } from '../../theme/metrics';

interface Props {
  header: ReactNode;
  children?: ReactNode;
  /** Stays on screen below the content. */
  footer?: ReactNode;
  /** Hides the page from screen readers while a dialog covers it. */
  isCovered?: boolean;
}

export function Page({ header, children, footer, isCovered }: Props): ReactElement {
  const { palette, dark } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      collapsable={false}
      aria-hidden={isCovered}
      style={[
        styles.fill,
        {
          backgroundColor: palette.background,
          paddingTop: insets.top,
          paddingBottom: Math.max(insets.bottom, spacing.gap),
        },
      ]}
    >
      <StatusBar style={dark ? 'light' : 'dark'} />
      {header}
      <View style={styles.fill}>{children}</View>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { paddingHorizontal: spacing.gutter, paddingTop: spacing.gap, gap: spacing.gap },
});
