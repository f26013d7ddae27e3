import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { useIsCompact } from '../../hooks/useIsCompact';
import type { Tone } from '../../theme/palettes';

import { Glyph, type GlyphName } from './Glyph';

export function GlyphTile({ icon, tone }: { icon: GlyphName; tone: Tone }): ReactElement {
  const { foreground, background } = useAppTheme().palette.tones[tone];
  const size = useIsCompact() ? 56 : 88;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.32, backgroundColor: background },
      ]}
    >
      <Glyph name={icon} color={foreground} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
