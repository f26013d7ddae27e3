import { useEffect, useEffectEvent, type ReactElement } from 'react';
import QRCode from 'react-native-qrcode-svg';

import type { CameraPreviewProps } from '../../src/services/types';
import { getPreviewState, updatePreviewState, usePreviewState } from '../previewState';

const FRAME_COUNT = 6;
const FRAME_INTERVAL_MS = 33;
const MAX_DRAWN_LENGTH = 700;

let onFrame: ((text: string) => void) | null = null;

/** Delivers one frame to the open scanner. */
export function emitFrame(text: string): void {
  onFrame?.(text);
}

/** Shows `text` to the open scanner for several frames, as a camera reports a code. */
export function presentCode(text: string): void {
  if (!onFrame) {
    updatePreviewState({ lastDeviceCall: 'Scan ignored: the fake scanner is not open' });
    return;
  }
  updatePreviewState({ presentedText: text });
  emitFrame(text);
  for (let frameIndex = 1; frameIndex < FRAME_COUNT; frameIndex += 1) {
    setTimeout(emitFrame, frameIndex * FRAME_INTERVAL_MS, text);
  }
}

export function FakeScanner(props: CameraPreviewProps): ReactElement {
  const presentedText = usePreviewState((state) => state.presentedText);
  const handleFrame = useEffectEvent(props.onScan);
  const startCamera = useEffectEvent(() => {
    if (getPreviewState().shouldCameraFail) props.onMountError(new Error('Injected mount error'));
    else props.onReady();
  });

  useEffect(() => {
    onFrame = (text) => handleFrame(text);
    startCamera();
    return () => {
      onFrame = null;
      updatePreviewState({ presentedText: null });
    };
  }, []);

  return (
    <div className={props.isTorchOn ? 'fake-camera lit' : 'fake-camera'} data-testid="fake-camera">
      {presentedText && presentedText.length <= MAX_DRAWN_LENGTH && (
        <div className="fake-sign">
          <QRCode value={presentedText} size={140} ecl="L" backgroundColor="transparent" />
        </div>
      )}
    </div>
  );
}
