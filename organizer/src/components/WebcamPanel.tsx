import { useEffect, useRef, useState, type ReactElement } from 'react';
import { IoScanOutline, IoVideocamOutline } from 'react-icons/io5';

import { scanWebcam } from '../results/webcam';

import { ContourLines } from './ContourLines';

const MESSAGES = {
  off: 'Teams hold their phone up to the webcam.',
  denied: 'The browser blocked the webcam. Allow it in the address bar, then start it again.',
  failed:
    'The webcam is missing or in use. Connect it or close the other app, then start it again.',
};

export function WebcamPanel({ onCode }: { onCode: (text: string) => void }): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [status, setStatus] = useState<'on' | keyof typeof MESSAGES>('off');

  useEffect(() => {
    if (!videoRef.current) return;
    const controller = new AbortController();
    scanWebcam(videoRef.current, onCode, controller.signal).catch((error: Error) => {
      if (!controller.signal.aborted)
        setStatus(error.name === 'NotAllowedError' ? 'denied' : 'failed');
    });
    return () => controller.abort();
  }, [status, onCode]);

  if (status === 'on') {
    return (
      <div className="panel webcam">
        <video ref={videoRef} muted playsInline aria-label="Webcam" />
        <button className="stop-webcam" onClick={() => setStatus('off')}>
          Stop webcam
        </button>
      </div>
    );
  }
  return (
    <div className="panel webcam">
      <ContourLines />
      <IoScanOutline aria-hidden className="webcam-icon" />
      <p role={status === 'off' ? undefined : 'alert'}>{MESSAGES[status]}</p>
      <button className="primary" onClick={() => setStatus('on')}>
        <IoVideocamOutline aria-hidden /> Start webcam
      </button>
    </div>
  );
}
