import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount, formatDay, formatNumber, formatLocalTime } from '../../domain/formatting';
import type { Race } from '../../domain/race';
import { useIsCompact } from '../../hooks/useIsCompact';
import { radius, spacing } from '../../theme/metrics';
import { fixedColors } from '../../theme/palettes';
import { ContourPanel } from '../race/ContourPanel';
import { PanelLabel } from '../race/PanelLabel';
import { RaceBib } from '../race/RaceBib';
import { TeamHeading } from '../race/TeamHeading';
import { AppText } from '../ui/AppText';

export function ResultSummary({ race }: { race: Race }): ReactElement {
  const [eventName, eventTime] =
    race.state === 'finished' ? ['Finished', race.finishedAt] : ['Registered', race.registeredAt];
  if (useIsCompact()) {
    return (
      <View style={[styles.wrapper, styles.compactWrapper]}>
        <ContourPanel style={styles.compactPanel}>
          <View style={styles.compactBib}>
            <RaceBib teamId={race.teamId} isSmall />
          </View>
          <View accessible style={styles.compactText}>
            <AppText variant="captionStrong" color={fixedColors.panelText} numberOfLines={1}>
              {race.teamName}
            </AppText>
            <AppText variant="caption" color={fixedColors.panelLabel}>
              {formatCount(race.passageCount, 'passage')} · {formatLocalTime(eventTime)}
            </AppText>
          </View>
        </ContourPanel>
      </View>
    );
  }
  return (
    <View style={styles.wrapper}>
      <ContourPanel style={styles.panel}>
        <TeamHeading team={race} isSmall />
        <View style={styles.readouts}>
          <Readout label="Passages" value={formatNumber(race.passageCount)} />
          <Readout
            label={`${eventName} · ${formatDay(eventTime)}`}
            value={formatLocalTime(eventTime)}
          />
        </View>
      </ContourPanel>
    </View>
  );
}

function Readout({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.readout}>
      <PanelLabel>{label}</PanelLabel>
      <AppText variant="number" color={fixedColors.panelText}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  wrapper: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gap,
  },
  compactWrapper: { paddingTop: spacing.sm },
  compactPanel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    padding: spacing.sm,
    borderRadius: radius.card,
  },
  compactBib: { maxWidth: '35%' },
  compactText: { flex: 1 },
  panel: { padding: spacing.gutter, gap: spacing.gap },
  readouts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.gap, rowGap: spacing.sm },
  readout: { flexGrow: 1, maxWidth: '100%' },
});
