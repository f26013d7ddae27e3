import type { ReactElement, ReactNode } from 'react';

import { fixedColors } from '../../theme/palettes';
import type { GlyphName } from '../ui/Glyph';
import { WideButton } from '../ui/WideButton';

import { Explanation } from './Explanation';
import { Page } from './Page';

interface Props {
  header: ReactNode;
  icon?: GlyphName;
  title: string;
  message: string;
  onRetry: () => void;
}

export function FailurePage({ icon = 'alert-circle-outline', ...props }: Props): ReactElement {
  return (
    <Page
      header={props.header}
      footer={
        <WideButton
          label="Try again"
          icon="refresh"
          colors={fixedColors.primary}
          onPress={props.onRetry}
        />
      }
    >
      <Explanation icon={icon} tone="error" title={props.title} message={props.message} />
    </Page>
  );
}
