import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Race } from '../../domain/race';
import { useCodeDisplay } from '../../hooks/useCodeDisplay';
import { spacing } from '../../theme/metrics';
import { codePalette } from '../../theme/palettes';
import { FixedTheme } from '../layout/FixedTheme';
import { Page } from '../layout/Page';
import { TitleBar } from '../layout/TitleBar';
import { SupportingText } from '../ui/AppText';
import { ResultSummary } from './ResultSummary';

// The title bar, the tabs and the pager controls.
const CONTROLS_HEIGHT = 190;

/** The largest code that fits on screen together with its controls. */
export function useCodeSize(): number {
  const { width, height } = useSafeAreaFrame();
  const { top, bottom } = useSafeAreaInsets();
  return Math.min(width, height - top - bottom - CONTROLS_HEIGHT);
}

interface Props {
  title: string;
  race: Race;
  children: ReactNode;
}

/** A white page at maximum brightness. On a short phone, the summary scrolls and the code does not shrink. */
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

export function CodeCaption({ children }: { children: string }): ReactElement {
  return <SupportingText style={styles.caption}>{children}</SupportingText>;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  caption: { paddingHorizontal: spacing.xl, textAlign: 'center' },
});
