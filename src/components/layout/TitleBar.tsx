import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, targetSize } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { RoundButton } from '../ui/RoundButton';

export function TitleBar(props: { title: string; trailing?: ReactNode }): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <RoundButton label="Back" icon="chevron-back" onPress={() => navigation.goBack()} />
      <View style={styles.titles}>
        <AppText role="heading" variant="header">
          {props.title}
        </AppText>
        {props.trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: targetSize.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.gutter,
  },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
