import type { ReactElement } from 'react';

import { fixedColors } from '../../theme/palettes';
import { StrongText, SupportingText } from '../ui/AppText';
import { GlyphTile } from '../ui/GlyphTile';
import { PromptDialog } from '../ui/PromptDialog';
import { WideButton } from '../ui/WideButton';

export function ClockNoticeDialog({ onDismiss }: { onDismiss: () => void }): ReactElement {
  return (
    <PromptDialog
      title="Keep the time automatic"
      illustration={<GlyphTile icon="time-outline" tone="info" />}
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
      <SupportingText>
        In Settings › General › Date & Time, turn on <StrongText>Set Automatically</StrongText>. If
        the time changes during the race, recording is blocked.
      </SupportingText>
    </PromptDialog>
  );
}
