import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppTheme } from '../../hooks/useAppTheme';
import { radius, spacing } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';

import { AppText, StrongText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';

export const SAVE_FAILED_MESSAGE = 'Could not save – try again';

interface Props {
  tone: Tone;
  icon: GlyphName;
  title: string;
  detail?: string;
}

export function Callout({ tone, icon, title, detail }: Props): ReactElement {
  const { foreground, background } = useAppTheme().palette.tones[tone];
  return (
    <View style={[styles.callout, { backgroundColor: background }]}>
      <Glyph name={icon} color={foreground} />
      <AppText variant="caption" color={foreground} style={styles.text}>
        <StrongText color={foreground}>{title}</StrongText>
        {detail && ` ${detail}`}
      </AppText>
    </View>
  );
}

/** An error that screen readers announce when it appears. */
export function ErrorCallout({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return <Callout tone="error" icon="alert-circle" title={message} />;
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
    borderRadius: radius.card,
  },
  text: { flex: 1 },
});
