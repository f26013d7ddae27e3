import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '../../hooks/useIsCompact';
import { spacing } from '../../theme/metrics';

import { AppText } from './AppText';
import { NumberDot } from './NumberDot';
import { OutlinedGroup } from './OutlinedGroup';

export function NumberedSteps({ steps }: { steps: string[] }): ReactElement {
  const isCompact = useIsCompact();
  return (
    <OutlinedGroup>
      <View style={isCompact ? styles.compactList : styles.list}>
        {steps.map((step, index) => (
          <View key={step} accessible style={styles.step}>
            <NumberDot value={index + 1} size={30} />
            <AppText variant={isCompact ? 'caption' : 'bodyMedium'} style={styles.text}>
              {step}
            </AppText>
          </View>
        ))}
      </View>
    </OutlinedGroup>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.gutter, gap: spacing.gap },
  compactList: { padding: spacing.gap, gap: spacing.sm },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  text: { flex: 1 },
});
