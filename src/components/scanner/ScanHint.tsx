import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTimeout } from '../../hooks/useTimeout';
import { spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';

import { useViewfinderBounds } from './Viewfinder';

const DISTANCE_HINT_DELAY_MS = 5_000;

/** Changes to a distance hint after a delay: some phones cannot focus closer than about 19 cm. */
export function ScanHint(): ReactElement {
  const { top, size } = useViewfinderBounds();
  const [isDelayElapsed, setIsDelayElapsed] = useState(false);
  useTimeout(() => setIsDelayElapsed(true), DISTANCE_HINT_DELAY_MS);

  return (
    <AppText variant="bodyMedium" style={[styles.hint, { top: top + size + spacing.xl }]}>
      {isDelayElapsed
        ? 'Not reading? Hold the phone further away'
        : 'Hold the code inside the frame'}
    </AppText>
  );
}

const styles = StyleSheet.create({
  hint: { position: 'absolute', left: spacing.xl, right: spacing.xl, textAlign: 'center' },
});
