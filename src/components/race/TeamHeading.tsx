import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Team } from '../../domain/race';
import { spacing } from '../../theme/metrics';
import { fixedColors } from '../../theme/palettes';
import { AppText } from '../ui/AppText';
import { PanelLabel } from './PanelLabel';
import { RaceBib } from './RaceBib';

const MAX_SHORT_NAME_LENGTH = 24;

/** The bib and the team name, on a `ContourPanel`. */
export function TeamHeading({ team, isSmall }: { team: Team; isSmall: boolean }): ReactElement {
  const isLargeName = !isSmall && team.teamName.length <= MAX_SHORT_NAME_LENGTH;
  return (
    <View accessible aria-label={`Team ${team.teamId}, ${team.teamName}`} style={styles.row}>
      <RaceBib teamId={team.teamId} isSmall={isSmall} />
      <View style={styles.name}>
        {!isSmall && <PanelLabel>Team</PanelLabel>}
        <AppText
          variant={isLargeName ? 'subtitle' : 'rowTitle'}
          color={fixedColors.panelText}
          numberOfLines={isSmall ? 1 : 3}
        >
          {team.teamName}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  name: { flex: 1 },
});
