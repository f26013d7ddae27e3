import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useAppTheme } from '../../hooks/useAppTheme';
import { radius, spacing, targetSize } from '../../theme/metrics';
import { fixedColors, type ColorPair } from '../../theme/palettes';

import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';

interface Props {
  label: string;
  onPress: () => void;
  icon?: GlyphName;
  /** Omit for a neutral, outlined button. */
  colors?: ColorPair;
  isMainAction?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Built on `TouchableRipple`, because Paper's `Button` truncates its label at large text sizes. */
export function WideButton(props: Props): ReactElement {
  const { label, icon, isMainAction, isDisabled = false, isBusy = false } = props;
  const { palette } = useAppTheme();
  const { foreground, background } = isDisabled
    ? { foreground: palette.supportingText, background: palette.surfaceVariant }
    : (props.colors ?? { foreground: palette.text, background: palette.surface });
  const borderColor = props.colors ? fixedColors.transparent : palette.outline;

  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={props.onPress}
      style={[
        styles.button,
        isMainAction && styles.mainAction,
        { backgroundColor: background, borderColor },
        props.style,
      ]}
    >
      <>
        {isBusy && <ActivityIndicator aria-hidden color={foreground} />}
        {!isBusy && icon && <Glyph name={icon} color={foreground} size={isMainAction ? 28 : 22} />}
        <AppText
          variant={isMainAction ? 'header' : 'button'}
          color={foreground}
          style={styles.label}
        >
          {label}
        </AppText>
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: targetSize.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1.5,
    overflow: 'hidden',
  },
  mainAction: { minHeight: targetSize.mainAction, gap: spacing.gap },
  label: { flexShrink: 1, textAlign: 'center' },
});
