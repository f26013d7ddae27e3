import type { ReactElement, ReactNode } from 'react';

import { fixedColors, type Tone } from '../../theme/palettes';

import { SupportingText } from './AppText';
import type { GlyphName } from './Glyph';
import { GlyphTile } from './GlyphTile';
import { PromptDialog } from './PromptDialog';
import { WideButton } from './WideButton';

interface Props {
  title: string;
  icon: GlyphName;
  tone: Tone;
  onDismiss: () => void;
  children: ReactNode;
}

/** A message with a single "Got it" button. */
export function NoticeDialog({ title, icon, tone, onDismiss, children }: Props): ReactElement {
  return (
    <PromptDialog
      title={title}
      illustration={<GlyphTile icon={icon} tone={tone} />}
      onDismiss={onDismiss}
      buttons={[
        <WideButton
          key="dismiss"
          label="Got it"
          colors={fixedColors.primary}
          onPress={onDismiss}
        />,
      ]}
    >
      <SupportingText>{children}</SupportingText>
    </PromptDialog>
  );
}
