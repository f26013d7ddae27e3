import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useIsCompact } from '../../hooks/useIsCompact';
import { radius, spacing } from '../../theme/metrics';

import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';
import { ErrorCallout, SAVE_FAILED_MESSAGE } from './Callout';

const MAX_SHORT_TITLE_LENGTH = 60;

interface Props {
  title: string;
  illustration?: ReactNode;
  children: ReactNode;
  buttons: ReactElement[];
  /** Called by Android's back button and VoiceOver's escape gesture, unless `isSaving`. */
  onDismiss: () => void;
  isSaving?: boolean;
  hasSaveFailed?: boolean;
}

/** Open while mounted. A tap outside does nothing, so a stray touch cannot answer it. */
export function PromptDialog(props: Props): ReactElement {
  const { palette } = useAppTheme();
  const isCompact = useIsCompact();
  const isLargeTitle = !isCompact && props.title.length <= MAX_SHORT_TITLE_LENGTH;
  useAnnouncement(props.title);

  return (
    <Portal>
      <Dialog
        visible
        dismissable={false}
        dismissableBackButton
        onDismiss={() => !props.isSaving && props.onDismiss()}
        style={[styles.dialog, { backgroundColor: palette.surface, borderColor: palette.outline }]}
      >
        <DialogBody padding={isCompact ? spacing.gutter : spacing.xl}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            {props.illustration}
            <AppText role="heading" variant={isLargeTitle ? 'subtitle' : 'header'}>
              {props.title}
            </AppText>
            {props.children}
          </ScrollView>
          {props.hasSaveFailed && <ErrorCallout message={SAVE_FAILED_MESSAGE} />}
          <ButtonRow minButtonWidth="46%">{props.buttons}</ButtonRow>
        </DialogBody>
      </Dialog>
    </Portal>
  );
}

// A component, because `Dialog` injects a top margin into the `style` of its first child.
function DialogBody(props: { padding: number; children: ReactNode }): ReactElement {
  const { height } = useSafeAreaFrame();
  const { top, bottom } = useSafeAreaInsets();
  const maxHeight = height - top - bottom - 2 * spacing.xl;
  return <View style={[styles.body, { padding: props.padding, maxHeight }]}>{props.children}</View>;
}

const styles = StyleSheet.create({
  dialog: {
    marginHorizontal: spacing.lg,
    marginVertical: 0,
    borderRadius: radius.panel,
    borderWidth: 1,
  },
  body: { gap: spacing.gutter },
  content: { gap: spacing.gap },
});
