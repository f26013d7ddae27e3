import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export type GlyphName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: GlyphName;
  color: string;
  size?: number;
}

/** A decorative icon. The fixed box keeps the layout stable while the icon font loads. */
export function Glyph({ name, color, size = 24 }: Props): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size, justifyContent: 'center' }}>
      <Ionicons name={name} color={color} size={size} />
    </View>
  );
}
