import { useTheme } from 'react-native-paper';

import type { AppTheme } from '../theme/appTheme';

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
