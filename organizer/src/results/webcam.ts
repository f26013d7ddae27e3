import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

import { PresentationTracker } from '../../../src/domain/presentationTracker';

// The densest result codes often fail at 720p.
const VIDEO_CONSTRAINTS = { width: { ideal: 1920 }, height: { ideal: 1080 } };
const FRAME_INTERVAL_MS = 80;

// The bundler inlines the decoder as a data URL. By default it is fetched from a CDN.
prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });

/**
 * Shows the webcam in `video` and calls `onCode` once per presentation of a code, until `signal`
 * aborts. Rejects if the camera cannot start or is disconnected.
 */
export async function scanWebcam(
  video: HTMLVideoElement,
  onCode: (text: string) => void,
  signal: AbortSignal,
): Promise<void> {
  const stream = await navigator.mediaDevices.getUserMedia({ video: VIDEO_CONSTRAINTS });
  const presentations = new PresentationTracker();
  const context = new OffscreenCanvas(1, 1).getContext('2d', { willReadFrequently: true });
  const stopStream = (): void => stream.getTracks().forEach((track) => track.stop());
  signal.addEventListener('abort', stopStream);
  try {
    video.srcObject = stream;
    await video.play();
    while (!signal.aborted) {
      if (!stream.active || !context) throw new Error('The video stream is not readable');
      for (const text of await decodeFrame(video, context)) {
        if (presentations.extendPresentation(text, performance.now())) continue;
        presentations.startPresentation(text, performance.now());
        onCode(text);
      }
      await new Promise((resolve) => setTimeout(resolve, FRAME_INTERVAL_MS));
    }
  } finally {
    stopStream();
  }
}

async function decodeFrame(
  video: HTMLVideoElement,
  context: OffscreenCanvasRenderingContext2D,
): Promise<string[]> {
  const { videoWidth: width, videoHeight: height } = video;
  Object.assign(context.canvas, { width, height });
  context.drawImage(video, 0, 0);
  const codes = await readBarcodes(context.getImageData(0, 0, width, height), {
    formats: ['QRCode'],
    maxNumberOfSymbols: 1,
  });
  return codes.map((code) => code.text);
}
