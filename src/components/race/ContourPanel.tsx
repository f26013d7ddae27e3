import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { useAppTheme } from '../../hooks/useAppTheme';
import { CONTOUR_PATHS } from '../../theme/artwork';
import { radius } from '../../theme/metrics';
import { fixedColors } from '../../theme/palettes';

// A constant element, so React skips it when the panel's content changes.
const contourLines = (
  <View aria-hidden style={StyleSheet.absoluteFill}>
    <Svg width="100%" height="100%" viewBox="0 0 360 450" preserveAspectRatio="xMaxYMin slice">
      <G fill="none" stroke={fixedColors.panelAccent} strokeLinejoin="round">
        <Path d={CONTOUR_PATHS.minor} strokeOpacity={0.08} strokeWidth={1} />
        <Path d={CONTOUR_PATHS.major} strokeOpacity={0.13} strokeWidth={1.6} />
      </G>
    </Svg>
  </View>
);

interface Props {
  children: ReactNode;
  style: StyleProp<ViewStyle>;
}

/** The dark instrument panel. */
export function ContourPanel({ children, style }: Props): ReactElement {
  const { palette } = useAppTheme();
  return (
    <View style={[styles.panel, { backgroundColor: palette.panel }, style]}>
      {contourLines}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radius.panel, overflow: 'hidden' },
});
