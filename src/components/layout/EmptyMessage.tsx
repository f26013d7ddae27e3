import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import { AppText, SupportingText } from '../ui/AppText';
import type { GlyphName } from '../ui/Glyph';
import { GlyphTile } from '../ui/GlyphTile';

interface Props {
  icon: GlyphName;
  tone: Tone;
  title: string;
  message: string;
}

/** A centred message that replaces content which is absent. */
export function EmptyMessage({ icon, tone, title, message }: Props): ReactElement {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <GlyphTile icon={icon} tone={tone} />
      <AppText role="heading" variant="subtitle" style={styles.text}>
        {title}
      </AppText>
      <SupportingText style={styles.text}>{message}</SupportingText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
    padding: spacing.xl,
  },
  text: { textAlign: 'center', maxWidth: 290 },
});
