import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { darkPalette, fixedColors, type Palette } from './palettes';

export interface AppTheme extends MD3Theme {
  palette: Palette;
}

/** An `animation.scale` of 0 disables the animations of Paper and of the app. */
export function buildAppTheme(palette: Palette, animationScale: number): AppTheme {
  const baseTheme = palette === darkPalette ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    palette,
    animation: { scale: animationScale },
    colors: {
      ...baseTheme.colors,
      primary: palette.tones.success.foreground,
      background: palette.background,
      surface: palette.surface,
      onSurface: palette.text,
      onSurfaceVariant: palette.supportingText,
      outline: palette.supportingText,
      outlineVariant: palette.outline,
      error: palette.tones.error.foreground,
      backdrop: fixedColors.backdrop,
    },
  };
}
