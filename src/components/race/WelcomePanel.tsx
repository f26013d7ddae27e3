import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { useIsCompact } from '../../hooks/useIsCompact';
import { spacing } from '../../theme/metrics';
import { fixedColors } from '../../theme/palettes';
import { AppText } from '../ui/AppText';
import { ControlFlag } from '../ui/ControlFlag';

import { ContourPanel } from './ContourPanel';

const START_TRIANGLE_PATH = 'M22 100l17 29H5z';
const TRAIL_PATH = 'M30 98C46 62 72 66 98 74S146 70 160 46 182 18 196 20';

export function WelcomePanel(): ReactElement {
  const isCompact = useIsCompact();
  const scale = isCompact ? 0.55 : 1;
  return (
    <ContourPanel style={[styles.panel, isCompact && styles.compactPanel]}>
      <View aria-hidden style={styles.illustration}>
        <View style={styles.course}>
          <Svg width={200 * scale} height={134 * scale} viewBox="0 -6 200 140">
            <G fill="none" stroke={fixedColors.panelAccent} strokeWidth={3}>
              <Path d={START_TRIANGLE_PATH} strokeLinejoin="round" />
              <Path d={TRAIL_PATH} strokeLinecap="round" strokeDasharray="1 9" />
            </G>
          </Svg>
          <ControlFlag size={76 * scale} />
        </View>
      </View>
      <AppText
        role="heading"
        variant={isCompact ? 'header' : 'title'}
        color={fixedColors.panelText}
      >
        No team registered
      </AppText>
      <AppText variant={isCompact ? 'caption' : 'body'} color={fixedColors.panelLabel}>
        Scan the code you were given at check-in. Everything stays on this phone and works with no
        signal.
      </AppText>
    </ContourPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, padding: spacing.xl, gap: spacing.sm },
  compactPanel: { padding: spacing.gutter, gap: spacing.xs },
  illustration: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  course: { flexDirection: 'row' },
});
