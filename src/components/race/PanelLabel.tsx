import type { ReactElement } from 'react';

import { fixedColors } from '../../theme/palettes';
import { AppText } from '../ui/AppText';

export function PanelLabel({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="label" color={fixedColors.panelLabel}>
      {children}
    </AppText>
  );
}
