import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { radius, spacing } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';

import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';

interface Props {
  label: string;
  icon: GlyphName;
  tone: Tone;
}

export function StatusPill({ label, icon, tone }: Props): ReactElement {
  const { foreground, background } = useAppTheme().palette.tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: background }]}>
      <Glyph name={icon} color={foreground} size={16} />
      <AppText variant="captionStrong" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.gap,
    paddingVertical: 6,
    borderRadius: radius.pill,
  },
});
