import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useIsCompact } from '../../hooks/useIsCompact';
import { spacing } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import { AppText, SupportingText } from '../ui/AppText';
import type { GlyphName } from '../ui/Glyph';
import { GlyphTile } from '../ui/GlyphTile';

interface Props {
  icon: GlyphName;
  tone: Tone;
  title: string;
  message: ReactNode;
  children?: ReactNode;
}

/** The scrolling body of a page that explains a state and what to do next. */
export function Explanation({ icon, tone, title, message, children }: Props): ReactElement {
  const isCompact = useIsCompact();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={isCompact ? styles.compactContent : styles.content}
    >
      <GlyphTile icon={icon} tone={tone} />
      <AppText role="heading" variant={isCompact ? 'header' : 'title'}>
        {title}
      </AppText>
      <SupportingText variant={isCompact ? 'caption' : 'body'}>{message}</SupportingText>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.gutter, gap: spacing.gutter },
  compactContent: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, gap: spacing.gap },
});
