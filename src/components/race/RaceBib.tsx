import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../theme/metrics';
import { fixedColors, lightPalette } from '../../theme/palettes';
import type { TextVariant } from '../../theme/typography';
import { AppText } from '../ui/AppText';

const MAX_SHORT_ID_LENGTH = 5;

export function RaceBib(props: { teamId: string; isSmall?: boolean }): ReactElement {
  const shortIdVariant: TextVariant = props.isSmall ? 'numberSmall' : 'number';
  const isShortId = props.teamId.length <= MAX_SHORT_ID_LENGTH;
  return (
    <View style={styles.bib}>
      <View style={styles.stripe} />
      <AppText
        variant={isShortId ? shortIdVariant : 'captionStrong'}
        color={fixedColors.bib.foreground}
        numberOfLines={props.isSmall ? 1 : 2}
        ellipsizeMode={props.isSmall ? 'middle' : 'tail'}
        style={[styles.teamId, props.isSmall && styles.smallTeamId]}
      >
        {props.teamId}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bib: {
    minWidth: 48,
    maxWidth: '100%',
    borderRadius: radius.bib,
    overflow: 'hidden',
    backgroundColor: lightPalette.surfaceVariant,
  },
  stripe: { height: 6, backgroundColor: fixedColors.brandAccent },
  teamId: {
    marginHorizontal: spacing.gap,
    marginVertical: 5,
    fontWeight: '700',
    textAlign: 'center',
  },
  smallTeamId: { marginHorizontal: spacing.sm, marginVertical: 2 },
});
