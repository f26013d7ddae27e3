import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../contexts/ServicesContext';
import { useCameraStatus } from '../../hooks/useCameraStatus';
import type { Scanner } from '../../hooks/useScanner';
import { spacing } from '../../theme/metrics';
import { darkPalette } from '../../theme/palettes';

import { RejectionToast } from './RejectionToast';
import { ScanHint } from './ScanHint';
import { ScannerBar, TorchSwitch } from './ScannerControls';
import { Viewfinder } from './Viewfinder';

export interface CameraSurfaceProps<Result> {
  title: string;
  scanner: Scanner<Result>;
  frameColor?: string;
  banner?: ReactNode;
  /** Hides the scanner from screen readers while a dialog covers it. */
  isCovered?: boolean;
}

/** The camera with its overlays as siblings. */
export function CameraSurface<Result>(
  props: CameraSurfaceProps<Result> & { onMountError: (error: Error) => void },
): ReactElement {
  const { state, dispatch, handleFrame } = props.scanner;
  const { camera } = useServices();
  const insets = useSafeAreaInsets();
  const status = useCameraStatus(props.onMountError);

  const rejection = state.phase === 'searching' ? state.rejection : null;
  const isPaused = state.phase === 'paused';
  return (
    <View collapsable={false} aria-hidden={props.isCovered} style={styles.surface}>
      <StatusBar style="light" />
      {status.shouldMountCamera && (
        <camera.Preview
          isTorchOn={status.isTorchOn}
          onScan={handleFrame}
          onReady={status.handleReady}
          onMountError={props.onMountError}
        />
      )}
      <Viewfinder color={props.frameColor ?? darkPalette.text} />
      {!isPaused && !rejection && <ScanHint />}
      <View
        style={[
          styles.overlay,
          { paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, spacing.gap) },
        ]}
      >
        <ScannerBar title={props.title} />
        <View style={styles.bottom}>
          {rejection && (
            <RejectionToast
              key={rejection.id}
              reason={rejection.reason}
              onDismiss={() => dispatch({ type: 'clearRejection' })}
            />
          )}
          {isPaused ? (
            props.banner
          ) : (
            <TorchSwitch
              isOn={status.isTorchOn}
              isDisabled={!status.isReady}
              onToggle={status.toggleTorch}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, backgroundColor: darkPalette.background, overflow: 'hidden' },
  overlay: { flex: 1 },
  bottom: { flex: 1, justifyContent: 'flex-end' },
});
