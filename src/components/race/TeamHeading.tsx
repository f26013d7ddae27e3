import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Team } from '../../domain/race';
import { spacing } from '../../theme/metrics';
import { fixedColors } from '../../theme/palettes';
import { AppText } from '../ui/AppText';

import { PanelLabel } from './PanelLabel';
import { RaceBib } from './RaceBib';

const MAX_INLINE_ID_LENGTH = 10;
const MAX_SHORT_NAME_LENGTH = 24;

/** The bib and the team name, on a `ContourPanel`. A long id puts the name on its own line. */
export function TeamHeading({ team, isSmall }: { team: Team; isSmall: boolean }): ReactElement {
  const isStacked = team.teamId.length > MAX_INLINE_ID_LENGTH;
  const isLargeName = !isSmall && team.teamName.length <= MAX_SHORT_NAME_LENGTH;
  return (
    <View
      accessible
      aria-label={`Team ${team.teamId}, ${team.teamName}`}
      style={isStacked ? styles.stack : styles.row}
    >
      <RaceBib teamId={team.teamId} isSmall={isSmall} />
      <View style={styles.name}>
        {!isSmall && !isStacked && <PanelLabel>Team</PanelLabel>}
        <AppText
          variant={isLargeName ? 'subtitle' : 'rowTitle'}
          color={fixedColors.panelText}
          numberOfLines={isSmall ? 2 : 3}
        >
          {team.teamName}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  stack: { alignItems: 'flex-start', gap: spacing.sm },
  name: { flexShrink: 1, maxWidth: '100%' },
});
