import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, Platform, StyleSheet, Text, type TextProps } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { FONT_FAMILY, getMaxFontScale, typography, type TextVariant } from '../../theme/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  /** Defaults to the palette's text colour. */
  color?: string;
}

export function AppText({ variant = 'body', color, style, ...textProps }: Props): ReactElement {
  const { palette } = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        styles.base,
        typography[variant],
        { color: color ?? palette.text, lineHeight: getLineHeight(variant) },
        style,
      ]}
      {...textProps}
    />
  );
}

export function SupportingText(props: Props): ReactElement {
  return <AppText color={useAppTheme().palette.supportingText} {...props} />;
}

/** Emphasis inside an `AppText`. */
export function StrongText(props: { color?: string; children: ReactNode }): ReactElement {
  const { palette } = useAppTheme();
  return (
    <Text style={[styles.strong, { color: props.color ?? palette.text }]}>{props.children}</Text>
  );
}

/** Android applies `maxFontSizeMultiplier` to the font size, but not to the line height. */
function getLineHeight(variant: TextVariant): number {
  const excessScale = Math.max(1, PixelRatio.getFontScale() / getMaxFontScale(variant));
  return typography[variant].lineHeight / (Platform.OS === 'android' ? excessScale : 1);
}

const styles = StyleSheet.create({
  // Explicit alignment keeps a right-to-left name next to its label.
  base: { fontFamily: FONT_FAMILY, fontVariant: ['tabular-nums'], textAlign: 'left' },
  strong: { fontWeight: '700' },
});
