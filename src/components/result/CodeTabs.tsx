import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { radius, spacing, targetSize } from '../../theme/metrics';
import { codePalette, fixedColors } from '../../theme/palettes';
import { AppText } from '../ui/AppText';

export type CodeTab = 'result' | 'verification';

const TABS: { tab: CodeTab; label: string }[] = [
  { tab: 'result', label: '1 · Result' },
  { tab: 'verification', label: '2 · Verification' },
];

interface Props {
  selectedTab: CodeTab;
  onSelect: (tab: CodeTab) => void;
}

export function CodeTabs({ selectedTab, onSelect }: Props): ReactElement {
  return (
    <View role="tablist" style={styles.track}>
      {TABS.map(({ tab, label }) => (
        <TouchableRipple
          key={tab}
          role="tab"
          aria-label={label}
          aria-selected={tab === selectedTab}
          onPress={() => onSelect(tab)}
          style={[styles.tab, tab === selectedTab && styles.selectedTab]}
        >
          <AppText
            variant="captionStrong"
            color={tab === selectedTab ? fixedColors.panelText : codePalette.supportingText}
          >
            {label}
          </AppText>
        </TouchableRipple>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    marginHorizontal: spacing.gutter,
    padding: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: codePalette.surfaceVariant,
  },
  tab: {
    flexGrow: 1,
    minWidth: '40%',
    minHeight: targetSize.minimum,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card - spacing.xs,
    overflow: 'hidden',
  },
  selectedTab: { backgroundColor: codePalette.panel },
});
