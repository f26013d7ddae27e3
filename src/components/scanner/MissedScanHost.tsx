import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MissedScanContext } from '../../contexts/MissedScanContext';
import type { MissedScan } from '../../domain/scanOutcome';
import { StrongText } from '../ui/AppText';
import { SAVE_FAILED_MESSAGE } from '../ui/Callout';
import { NoticeDialog } from '../ui/NoticeDialog';

import { describeMissedScan } from './outcomeContent';

/** Shows, over any screen, a scan that failed after its scanner was closed. */
export function MissedScanHost({ children }: { children: ReactNode }): ReactElement {
  const [missedScan, setMissedScan] = useState<MissedScan | null>(null);
  return (
    <MissedScanContext value={setMissedScan}>
      {/* If flattened, a change of `aria-hidden` would detach and reattach the native screens. */}
      <View collapsable={false} aria-hidden={missedScan !== null} style={styles.screens}>
        {children}
      </View>
      {missedScan && (
        <NoticeDialog
          title={missedScan.kind === 'saveFailed' ? SAVE_FAILED_MESSAGE : 'Clock Blocked'}
          icon="close-circle-outline"
          tone="error"
          onDismiss={() => setMissedScan(null)}
        >
          <StrongText>{describeMissedScan(missedScan.pcId)}</StrongText> Scan the code again.
        </NoticeDialog>
      )}
    </MissedScanContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
