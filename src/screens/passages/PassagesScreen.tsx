import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { EmptyMessage } from '../../components/layout/EmptyMessage';
import { FailurePage } from '../../components/layout/FailurePage';
import { Page } from '../../components/layout/Page';
import { TitleBar } from '../../components/layout/TitleBar';
import { PassageRow } from '../../components/race/PassageRow';
import { SupportingText } from '../../components/ui/AppText';
import { formatNumber } from '../../domain/formatting';
import { usePassagePages } from '../../hooks/usePassagePages';
import { useRaceSnapshot } from '../../hooks/useRaceSnapshot';
import { spacing } from '../../theme/metrics';

export function PassagesScreen(): ReactElement {
  const passageCount = useRaceSnapshot().race?.passageCount ?? 0;
  const { passages, hasFailed, loadNextPage, retryLoad } = usePassagePages();
  const total = (
    <SupportingText variant="bodyMedium">{formatNumber(passageCount)} recorded</SupportingText>
  );
  const header = <TitleBar title="Passages" trailing={passageCount > 0 && total} />;

  if (hasFailed) {
    return (
      <FailurePage
        header={header}
        title="Could not load your passages"
        message="Nothing has been deleted. Try again, and restart the phone if it keeps failing."
        onRetry={retryLoad}
      />
    );
  }
  if (!passages) return <Page header={header} />;
  return (
    <Page header={header}>
      {passages.length === 0 ? (
        <EmptyMessage
          icon="trail-sign-outline"
          tone="success"
          title="No control points yet"
          message="Each control point you scan appears here with its time."
        />
      ) : (
        <FlatList
          data={passages}
          keyExtractor={({ seq }) => String(seq)}
          initialNumToRender={12}
          onEndReached={loadNextPage}
          contentContainerStyle={styles.list}
          renderItem={({ item, index }) => (
            <PassageRow
              passage={item}
              previousReadAt={passages[index - 1]?.readAt}
              nextReadAt={passages[index + 1]?.readAt}
            />
          )}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
});
