import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { toBuffer } from 'qrcode';

export function drawQrImage(text: string): Promise<Buffer> {
  return toBuffer(text, { width: 720, errorCorrectionLevel: 'L' });
}

/** jsQR shares no code with the app's encoder or with any of its decoders. */
export function readQrImage(pngImage: Buffer): string {
  const { data, width, height } = PNG.sync.read(pngImage);
  const code = jsQR(new Uint8ClampedArray(data), width, height);
  if (!code) throw new Error(`No QR code found in the ${width}x${height} image`);
  return code.data;
}
