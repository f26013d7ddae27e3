import { DefaultTheme, type MD3Theme } from 'react-native-paper';

import { darkPalette, fixedColors, type Palette } from './palettes';

export interface AppTheme extends MD3Theme {
  palette: Palette;
}

/** An `animation.scale` of 0 disables the animations of Paper and of the app. */
export function buildAppTheme(palette: Palette, animationScale: number): AppTheme {
  // Importing MD3LightTheme or MD3DarkTheme would make Paper's Babel plugin bundle all of Paper.
  return {
    ...DefaultTheme,
    dark: palette === darkPalette,
    palette,
    animation: { scale: animationScale },
    colors: {
      ...DefaultTheme.colors,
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
