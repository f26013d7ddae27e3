import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeMissedScan } from './outcomeContent';
import { MissedScanContext } from '../../contexts/MissedScanContext';
import type { MissedScan } from '../../domain/scanOutcome';
import { fixedColors } from '../../theme/palettes';
import { StrongText, SupportingText } from '../ui/AppText';
import { SAVE_FAILED_MESSAGE } from '../ui/Callout';
import { GlyphTile } from '../ui/GlyphTile';
import { PromptDialog } from '../ui/PromptDialog';
import { WideButton } from '../ui/WideButton';

/** Shows, over any screen, a scan that failed after its scanner was closed. */
export function MissedScanHost({ children }: { children: ReactNode }): ReactElement {
  const [missedScan, setMissedScan] = useState<MissedScan | null>(null);
  const dismissDialog = (): void => setMissedScan(null);
  return (
    <MissedScanContext value={setMissedScan}>
      {/* If flattened, a change of `aria-hidden` would detach and reattach the native screens. */}
      <View collapsable={false} aria-hidden={missedScan !== null} style={styles.screens}>
        {children}
      </View>
      {missedScan && (
        <PromptDialog
          title={missedScan.kind === 'saveFailed' ? SAVE_FAILED_MESSAGE : 'Clock Blocked'}
          illustration={<GlyphTile icon="close-circle-outline" tone="error" />}
          onDismiss={dismissDialog}
          buttons={[
            <WideButton
              key="dismiss"
              label="Got it"
              colors={fixedColors.primary}
              onPress={dismissDialog}
            />,
          ]}
        >
          <SupportingText>
            <StrongText>{describeMissedScan(missedScan.pcId)}</StrongText> Scan the code again.
          </SupportingText>
        </PromptDialog>
      )}
    </MissedScanContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
