import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Race } from '../../domain/race';
import { useCodeDisplay } from '../../hooks/useCodeDisplay';
import { codePalette } from '../../theme/palettes';
import { FixedTheme } from '../layout/FixedTheme';
import { Page } from '../layout/Page';
import { TitleBar } from '../layout/TitleBar';

import { ResultSummary } from './ResultSummary';

interface Props {
  title: string;
  race: Race;
  children: ReactNode;
}

/** A white page at maximum brightness. With large text it scrolls, and the code keeps its size. */
export function CodePage({ title, race, children }: Props): ReactElement {
  useCodeDisplay();
  return (
    <FixedTheme palette={codePalette}>
      <Page header={<TitleBar title={title} />}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {children}
          <ResultSummary race={race} />
        </ScrollView>
      </Page>
    </FixedTheme>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
