import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatTeam } from '../../domain/formatting';
import type { Team } from '../../domain/race';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { fixedColors } from '../../theme/palettes';
import { RaceBib } from '../race/RaceBib';
import { SupportingText } from '../ui/AppText';
import { PromptDialog } from '../ui/PromptDialog';
import { WideButton } from '../ui/WideButton';

interface Props {
  team: Team;
  onConfirm: () => Promise<void>;
  onCancel: () => void;
}

export function RegisterDialog({ team, onConfirm, onCancel }: Props): ReactElement {
  const { runAction, isPending, hasFailed } = useAsyncAction(onConfirm);
  return (
    <PromptDialog
      title={`Register team ${formatTeam(team.teamId, team.teamName)}?`}
      illustration={
        <View aria-hidden style={styles.bibRow}>
          <RaceBib teamId={team.teamId} />
        </View>
      }
      onDismiss={onCancel}
      isSaving={isPending}
      hasSaveFailed={hasFailed}
      buttons={[
        <WideButton key="cancel" label="Cancel" isDisabled={isPending} onPress={onCancel} />,
        <WideButton
          key="confirm"
          label="Confirm"
          colors={fixedColors.primary}
          isBusy={isPending}
          onPress={runAction}
        />,
      ]}
    >
      <SupportingText>This phone will record the whole race for this team.</SupportingText>
    </PromptDialog>
  );
}

const styles = StyleSheet.create({
  bibRow: { flexDirection: 'row' },
});
