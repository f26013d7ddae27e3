import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider, ThemeProvider } from 'react-native-paper';

import { useIsMotionReduced } from '../../hooks/useIsMotionReduced';
import { buildAppTheme } from '../../theme/appTheme';
import { darkPalette, lightPalette } from '../../theme/palettes';

/** Provides the theme that matches the system's colour scheme and motion setting. */
export function SystemTheme({ children }: { children: ReactNode }): ReactElement {
  const palette = useColorScheme() === 'dark' ? darkPalette : lightPalette;
  const animationScale = useIsMotionReduced() ? 0 : 1;
  const theme = useMemo(() => buildAppTheme(palette, animationScale), [palette, animationScale]);
  // PaperProvider resets a custom theme's `animation.scale` to 1; ThemeProvider keeps it.
  return (
    <PaperProvider theme={theme}>
      <ThemeProvider theme={theme}>{children}</ThemeProvider>
    </PaperProvider>
  );
}
