import { useRef, useState, type ReactElement } from 'react';
import {
  FlatList,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useAfterPaint } from '../../hooks/useAfterPaint';
import { spacing, targetSize } from '../../theme/metrics';
import { codePalette } from '../../theme/palettes';
import { AppText, SupportingText } from '../ui/AppText';
import { RoundButton } from '../ui/RoundButton';

import { QrCode } from './QrCode';

// Parts within five pages stay mounted and are not encoded again. Each one holds a bitmap.
const MOUNTED_PAGE_COUNT = 11;

export function PartPager({ parts }: { parts: string[] }): ReactElement {
  const { width } = useSafeAreaFrame();
  const listRef = useRef<FlatList<string>>(null);
  const [visibleIndex, setVisibleIndex] = useState(0);
  // The visible part is encoded first, and its neighbours one frame later.
  const encodedDistance = useAfterPaint() ? 1 : 0;

  function showPart(index: number): void {
    setVisibleIndex(index);
    // Not animated: intermediate scroll events would move the counter back.
    listRef.current?.scrollToIndex({ index, animated: false });
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const nearestIndex = Math.round(nativeEvent.contentOffset.x / width);
    setVisibleIndex(Math.min(Math.max(nearestIndex, 0), parts.length - 1));
  }

  return (
    <View>
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={parts}
        initialNumToRender={3}
        windowSize={MOUNTED_PAGE_COUNT}
        getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
        onScroll={handleScroll}
        renderItem={({ item, index }) => (
          <View collapsable={false} aria-hidden={index !== visibleIndex} style={{ width }}>
            <QrCode
              label={`Result code, part ${index + 1} of ${parts.length}`}
              text={item}
              isEnabled={Math.abs(index - visibleIndex) <= encodedDistance}
            />
          </View>
        )}
      />
      <View style={styles.controls}>
        <RoundButton
          label="Previous part"
          icon="chevron-back"
          size={targetSize.button}
          style={styles.button}
          isDisabled={visibleIndex === 0}
          onPress={() => showPart(visibleIndex - 1)}
        />
        <View accessible aria-live="polite" style={styles.counter}>
          <AppText variant="number">{`${visibleIndex + 1}/${parts.length}`}</AppText>
          <SupportingText variant="caption" style={styles.hint}>
            {visibleIndex === parts.length - 1
              ? 'Then show Verification'
              : 'Swipe to show every part'}
          </SupportingText>
        </View>
        <RoundButton
          label="Next part"
          icon="chevron-forward"
          size={targetSize.button}
          style={styles.button}
          isDisabled={visibleIndex === parts.length - 1}
          onPress={() => showPart(visibleIndex + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', paddingHorizontal: spacing.gutter },
  button: { backgroundColor: codePalette.surfaceVariant },
  counter: { flex: 1, alignItems: 'center' },
  hint: { textAlign: 'center' },
});
