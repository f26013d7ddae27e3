import type { ReactElement } from 'react';

import { StrongText } from '../ui/AppText';
import { NoticeDialog } from '../ui/NoticeDialog';

export function ClockNoticeDialog({ onDismiss }: { onDismiss: () => void }): ReactElement {
  return (
    <NoticeDialog
      title="Keep the time automatic"
      icon="time-outline"
      tone="info"
      onDismiss={onDismiss}
    >
      In Settings › General › Date & Time, turn on <StrongText>Set Automatically</StrongText>. If
      the time changes during the race, recording is blocked.
    </NoticeDialog>
  );
}
