import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDay, formatNumber, formatTime } from '../../domain/formatting';
import type { Race } from '../../domain/race';
import { spacing } from '../../theme/metrics';
import { fixedColors } from '../../theme/palettes';
import { ContourPanel } from '../race/ContourPanel';
import { PanelLabel } from '../race/PanelLabel';
import { TeamHeading } from '../race/TeamHeading';
import { AppText } from '../ui/AppText';

export function ResultSummary({ race }: { race: Race }): ReactElement {
  const [eventName, eventTime] =
    race.state === 'finished' ? ['Finished', race.finishedAt] : ['Registered', race.registeredAt];
  return (
    <View style={styles.wrapper}>
      <ContourPanel style={styles.panel}>
        <TeamHeading team={race} isSmall />
        <View style={styles.readouts}>
          <Readout label="Passages" value={formatNumber(race.passageCount)} />
          <Readout label={`${eventName} · ${formatDay(eventTime)}`} value={formatTime(eventTime)} />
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
  panel: { padding: spacing.gutter, gap: spacing.gap },
  readouts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.gap, rowGap: spacing.sm },
  readout: { flexGrow: 1, maxWidth: '100%' },
});
