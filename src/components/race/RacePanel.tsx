import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount, formatDay, formatNumber, formatLocalTime } from '../../domain/formatting';
import type { Passage, Race } from '../../domain/race';
import { useIsCompact } from '../../hooks/useIsCompact';
import { spacing } from '../../theme/metrics';
import { fixedColors } from '../../theme/palettes';
import { AppText } from '../ui/AppText';

import { ContourPanel } from './ContourPanel';
import { PanelLabel } from './PanelLabel';
import { TeamHeading } from './TeamHeading';

const MAX_SHORT_SUBJECT_LENGTH = 12;

interface Props {
  race: Race;
  lastPassage: Passage | null;
}

export function RacePanel({ race, lastPassage }: Props): ReactElement {
  const isCompact = useIsCompact();
  // Before the first passage, a short phone needs the space for the Test code hint.
  const hasLatestEvent = !isCompact || lastPassage !== null || race.state === 'finished';
  return (
    <ContourPanel style={[styles.panel, isCompact && styles.compactPanel]}>
      <TeamHeading team={race} isSmall={isCompact} />
      <View accessible aria-label={formatCount(race.passageCount, 'passage')} style={styles.count}>
        <PanelLabel>Passages</PanelLabel>
        <AppText variant={isCompact ? 'countSmall' : 'count'} color={fixedColors.panelText}>
          {formatNumber(race.passageCount)}
        </AppText>
      </View>
      {hasLatestEvent && (
        <View accessible style={[styles.latestEvent, isCompact && styles.compactLatestEvent]}>
          <PanelLabel>{race.state === 'finished' ? 'Finished' : 'Last passage'}</PanelLabel>
          <LatestEvent race={race} lastPassage={lastPassage} />
        </View>
      )}
    </ContourPanel>
  );
}

function LatestEvent({ race, lastPassage }: Props): ReactElement {
  if (race.state === 'finished') {
    return <EventLine subject={formatDay(race.finishedAt)} epochMs={race.finishedAt} />;
  }
  if (lastPassage) return <EventLine subject={lastPassage.pcId} epochMs={lastPassage.readAt} />;
  return (
    <AppText variant="numberSmall" color={fixedColors.panelLabel}>
      No control points yet
    </AppText>
  );
}

function EventLine({ subject, epochMs }: { subject: string; epochMs: number }): ReactElement {
  const variant = useIsCompact() ? 'numberSmall' : 'number';
  return (
    <View style={styles.eventLine}>
      <AppText
        variant={subject.length <= MAX_SHORT_SUBJECT_LENGTH ? variant : 'menuItem'}
        color={fixedColors.panelText}
        numberOfLines={2}
        style={styles.subject}
      >
        {subject}
      </AppText>
      <AppText variant={variant} color={fixedColors.panelAccent}>
        {formatLocalTime(epochMs)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, padding: spacing.lg, gap: spacing.gap },
  compactPanel: { padding: spacing.gutter, gap: spacing.xs },
  count: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: spacing.xs },
  latestEvent: {
    paddingTop: spacing.gap,
    borderTopWidth: 1,
    borderColor: fixedColors.panelDivider,
  },
  compactLatestEvent: { paddingTop: spacing.sm },
  eventLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  subject: { flex: 1 },
});
