import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useAppTheme } from '../../hooks/useAppTheme';
import { radius, targetSize } from '../../theme/metrics';

import { Glyph, type GlyphName } from './Glyph';

interface Props {
  /** For screen readers. */
  label: string;
  icon: GlyphName;
  onPress: () => void;
  color?: string;
  size?: number;
  isDisabled?: boolean;
  /** Makes the button a switch. */
  isChecked?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function RoundButton({ size = targetSize.minimum, ...props }: Props): ReactElement {
  const { palette } = useAppTheme();
  return (
    <TouchableRipple
      role={props.isChecked === undefined ? 'button' : 'switch'}
      aria-label={props.label}
      aria-checked={props.isChecked}
      disabled={props.isDisabled}
      onPress={props.onPress}
      style={[
        styles.button,
        { width: size, height: size },
        props.isDisabled && styles.disabled,
        props.style,
      ]}
    >
      <Glyph name={props.icon} color={props.color ?? palette.text} size={28} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  disabled: { opacity: 0.35 },
});
