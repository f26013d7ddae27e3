import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDay, formatSplit, formatLocalTime } from '../../domain/formatting';
import type { Passage } from '../../domain/race';
import { useAppTheme } from '../../hooks/useAppTheme';
import { radius, spacing } from '../../theme/metrics';
import { AppText, SupportingText } from '../ui/AppText';
import { NumberDot } from '../ui/NumberDot';

const MAX_SHORT_ID_LENGTH = 18;

interface Props {
  passage: Passage;
  /** The read times of the adjacent rows; undefined at the ends of the list. */
  previousReadAt: number | undefined;
  nextReadAt: number | undefined;
}

/** One passage. Rows of the same local day join into one card under a day heading. */
export const PassageRow = memo(function PassageRow(props: Props): ReactElement {
  const { passage, previousReadAt, nextReadAt } = props;
  const { palette } = useAppTheme();
  const day = formatDay(passage.readAt);
  const isFirstOfDay = previousReadAt === undefined || formatDay(previousReadAt) !== day;
  const isLastOfDay = nextReadAt === undefined || formatDay(nextReadAt) !== day;
  const time = formatLocalTime(passage.readAt);
  const split = previousReadAt === undefined ? null : formatSplit(previousReadAt, passage.readAt);
  const connectorStyle = { backgroundColor: palette.tones.success.background };

  return (
    <View>
      {isFirstOfDay && (
        <SupportingText role="heading" variant="label" style={styles.day}>
          {day}
        </SupportingText>
      )}
      <View
        accessible
        aria-label={`Passage ${passage.seq}, ${passage.pcId}, ${time}${split ? `, ${split}` : ''}`}
        style={[
          styles.row,
          isFirstOfDay && styles.firstRow,
          isLastOfDay && styles.lastRow,
          { backgroundColor: palette.surface, borderColor: palette.outline },
        ]}
      >
        <View style={styles.marker}>
          <View style={[styles.connector, !isFirstOfDay && connectorStyle]} />
          <NumberDot value={passage.seq} size={36} />
          <View style={[styles.connector, !isLastOfDay && connectorStyle]} />
        </View>
        <View style={styles.details}>
          <AppText
            variant={passage.pcId.length <= MAX_SHORT_ID_LENGTH ? 'rowTitle' : 'bodyMedium'}
            numberOfLines={4}
            style={styles.pcId}
          >
            {passage.pcId}
          </AppText>
          <View style={styles.times}>
            <AppText variant="numberSmall">{time}</AppText>
            {split && <SupportingText variant="caption">{split}</SupportingText>}
          </View>
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  day: { paddingTop: spacing.gutter, paddingBottom: spacing.sm, paddingLeft: spacing.xs },
  row: {
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gap,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  firstRow: {
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: {
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  marker: { alignSelf: 'stretch', alignItems: 'center', minWidth: 42 },
  connector: { flex: 1, width: 2 },
  // The times wrap below an id that is too long to share their line.
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  pcId: { maxWidth: '100%' },
  times: { flexGrow: 1, alignItems: 'flex-end', paddingRight: spacing.xs },
});
