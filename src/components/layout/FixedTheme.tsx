import { useMemo, type ReactElement, type ReactNode } from 'react';
import { ThemeProvider } from 'react-native-paper';

import { useAppTheme } from '../../hooks/useAppTheme';
import { buildAppTheme } from '../../theme/appTheme';
import type { Palette } from '../../theme/palettes';

/** Applies `palette` to its children, whatever the system's colour scheme. */
export function FixedTheme(props: { palette: Palette; children: ReactNode }): ReactElement {
  const { scale } = useAppTheme().animation;
  const theme = useMemo(() => buildAppTheme(props.palette, scale), [props.palette, scale]);
  return <ThemeProvider theme={theme}>{props.children}</ThemeProvider>;
}
