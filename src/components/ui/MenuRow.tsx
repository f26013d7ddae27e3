import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useAppTheme } from '../../hooks/useAppTheme';
import { useIsCompact } from '../../hooks/useIsCompact';
import { spacing, targetSize } from '../../theme/metrics';

import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';

interface Props {
  label: string;
  icon: GlyphName;
  onPress: () => void;
}

export function MenuRow({ label, icon, onPress }: Props): ReactElement {
  const { palette } = useAppTheme();
  const minHeight = useIsCompact() ? targetSize.minimum : targetSize.button;
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      onPress={onPress}
      style={[styles.row, { minHeight }]}
    >
      <>
        <Glyph name={icon} color={palette.text} size={22} />
        <AppText variant="menuItem" style={styles.label}>
          {label}
        </AppText>
        <Glyph name="chevron-forward" color={palette.supportingText} size={20} />
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  label: { flex: 1 },
});
