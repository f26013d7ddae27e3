import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { useServices } from '../../contexts/ServicesContext';
import type { RejectionReason } from '../../domain/scannerState';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radius, spacing } from '../../theme/metrics';
import { lightPalette } from '../../theme/palettes';
import { AppText } from '../ui/AppText';
import { Glyph } from '../ui/Glyph';

const DURATION_MS = 3_000;

// Android's decoder reports one code per frame, so a wrong code can hide the right one.
const CONTROL_POINT_HINT = 'Keep only the control point code in view.';

const MESSAGES: Record<RejectionReason, { title: string; detail: string }> = {
  notTeamCode: { title: 'Not a team code', detail: 'Use the code you were given at check-in.' },
  isTeamCode: { title: 'This is a team code', detail: CONTROL_POINT_HINT },
  notControlPointCode: {
    title: 'Not a control point code',
    detail: CONTROL_POINT_HINT,
  },
};

interface Props {
  reason: RejectionReason;
  onDismiss: () => void;
}

/** Needs a new `key` per message, because Paper's `Snackbar` does not restart its timer. */
export function RejectionToast({ reason, onDismiss }: Props): ReactElement {
  const { haptics, logError } = useServices();
  const { title, detail } = MESSAGES[reason];
  useAnnouncement(`${title}. ${detail}`);
  useEffect(() => void haptics.playPattern('tick').catch(logError), [haptics, logError]);

  return (
    <Snackbar
      visible
      duration={DURATION_MS}
      onDismiss={onDismiss}
      wrapperStyle={styles.wrapper}
      style={styles.toast}
    >
      <View style={styles.row}>
        <Glyph name="alert-circle" color={lightPalette.tones.warning.foreground} size={26} />
        <View style={styles.text}>
          <AppText variant="button" color={lightPalette.text}>
            {title}
          </AppText>
          <AppText variant="caption" color={lightPalette.supportingText}>
            {detail}
          </AppText>
        </View>
      </View>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { position: 'relative', paddingBottom: 0 },
  toast: {
    marginHorizontal: spacing.gap,
    borderRadius: radius.card,
    backgroundColor: lightPalette.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  text: { flex: 1 },
});
