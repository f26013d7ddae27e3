import { useState, type ReactElement } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { formatCount, formatEmbeddedText, formatLocalTime } from '../../domain/formatting';
import { waitForPaint } from '../../hooks/useAfterPaint';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useClockState } from '../../hooks/useClockState';
import { useRaceSnapshot } from '../../hooks/useRaceSnapshot';
import { useTimeout } from '../../hooks/useTimeout';
import { fixedColors } from '../../theme/palettes';
import { StrongText, SupportingText } from '../ui/AppText';
import { Callout } from '../ui/Callout';
import { PromptDialog } from '../ui/PromptDialog';
import { WideButton } from '../ui/WideButton';

// Longer than a double tap on the row that opens the dialog.
const CONFIRM_DELAY_MS = 1_000;

interface Props {
  onCancel: () => void;
  onFinished: () => void;
}

export function FinishDialog({ onCancel, onFinished }: Props): ReactElement {
  const { raceService, clock } = useServices();
  const { race, lastPassage } = useRaceSnapshot();
  const { clockState } = useClockState();
  const [canConfirm, setCanConfirm] = useState(false);
  const finish = useAsyncAction(async () => {
    const sample = clock.readSample();
    await waitForPaint();
    await raceService.finishRace(sample);
    onFinished();
  });

  useTimeout(() => setCanConfirm(true), CONFIRM_DELAY_MS);

  return (
    <PromptDialog
      title="Finish the race?"
      onDismiss={onCancel}
      isSaving={finish.isPending}
      hasSaveFailed={finish.hasFailed}
      buttons={[
        <WideButton key="cancel" label="Cancel" isDisabled={finish.isPending} onPress={onCancel} />,
        <WideButton
          key="confirm"
          label="Finish race"
          colors={fixedColors.destructive}
          isDisabled={!canConfirm}
          isBusy={finish.isPending}
          onPress={finish.runAction}
        />,
      ]}
    >
      <SupportingText>
        No further scans will be possible. Your result will hold{' '}
        <StrongText>{formatCount(race?.passageCount ?? 0, 'passage')}</StrongText>
        {lastPassage && (
          <>
            {lastPassage.seq === 1 ? ': ' : ', the last one '}
            <StrongText>
              {formatEmbeddedText(lastPassage.pcId)} at {formatLocalTime(lastPassage.readAt)}
            </StrongText>
          </>
        )}
        .
      </SupportingText>
      {!clockState.ok && (
        <Callout
          tone="warning"
          icon="warning"
          title="The clock check is failing."
          detail="You can still finish, and the organizers will see it."
        />
      )}
    </PromptDialog>
  );
}
