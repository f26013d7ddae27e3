import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { BrandBar } from '../../components/layout/BrandBar';
import { Page } from '../../components/layout/Page';
import type { GlyphName } from '../../components/ui/Glyph';
import { WideButton } from '../../components/ui/WideButton';
import { useIsCompact } from '../../hooks/useIsCompact';
import type { RouteParams } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';
import { fixedColors } from '../../theme/palettes';

export interface HomePageProps {
  openScreen: (name: keyof RouteParams) => void;
  isCovered: boolean;
}

interface Props {
  status?: ReactNode;
  mainAction: { label: string; icon: GlyphName; onPress: () => void };
  isCovered: boolean;
  children: ReactNode;
}

export function HomeLayout({ status, mainAction, isCovered, children }: Props): ReactElement {
  // The gap keeps a gloved tap on the main action away from the row above it.
  const paddingBottom = useIsCompact() ? 0 : spacing.gap;
  return (
    <Page
      header={<BrandBar trailing={status} />}
      footer={<WideButton isMainAction colors={fixedColors.primary} {...mainAction} />}
      isCovered={isCovered}
    >
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, gap: spacing.gap },
});
