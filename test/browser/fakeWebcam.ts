import { renameSync, writeFileSync } from 'node:fs';

import { test as base } from '@playwright/test';
import { PNG } from 'pngjs';

import { LAUNCH_OPTIONS } from './chromium';

const FRAME = { width: 1920, height: 1080 };
const FRAME_RATE = 4;
const FRAMES_PER_IMAGE = 4;
const BACKGROUND_LUMA = 90;
const NEUTRAL_CHROMA = 128;

/** Chromium plays this file as its webcam, and reads it again each time the camera starts. */
export class FakeWebcam {
  constructor(readonly videoPath: string) {}

  /** Loops through `pngImages`, one per second. Each must fit in the frame. */
  showImages(...pngImages: Buffer[]) {
    const header = `YUV4MPEG2 W${FRAME.width} H${FRAME.height} F${FRAME_RATE}:1 Ip A1:1 C420jpeg\n`;
    const frames = pngImages.flatMap((image) => Array(FRAMES_PER_IMAGE).fill(buildFrame(image)));
    // A rename, because Chromium may still have the previous file open.
    writeFileSync(`${this.videoPath}.new`, Buffer.concat([Buffer.from(header), ...frames]));
    renameSync(`${this.videoPath}.new`, this.videoPath);
  }
}

function buildFrame(pngImage: Buffer) {
  const { width, height, data } = PNG.sync.read(pngImage);
  if (width > FRAME.width || height > FRAME.height) {
    throw new Error(
      `Expected an image within ${FRAME.width}x${FRAME.height}, got ${width}x${height}`,
    );
  }
  const luma = Buffer.alloc(FRAME.width * FRAME.height, BACKGROUND_LUMA);
  const left = Math.floor((FRAME.width - width) / 2);
  const top = Math.floor((FRAME.height - height) / 2);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const green = data[(y * width + x) * 4 + 1];
      luma[(top + y) * FRAME.width + left + x] = 16 + (green * 219) / 255;
    }
  }
  return Buffer.concat([
    Buffer.from('FRAME\n'),
    luma,
    Buffer.alloc(luma.length / 2, NEUTRAL_CHROMA),
  ]);
}

/** A `test` whose browser has a fake webcam and records every request that leaves the machine. */
export const test = base.extend<{ webcam: FakeWebcam; externalRequests: string[] }>({
  webcam: async ({ browserName }, provide, testInfo) => {
    const webcam = new FakeWebcam(testInfo.outputPath(`${browserName}-webcam.y4m`));
    webcam.showImages(PNG.sync.write(new PNG({ width: 2, height: 2 })));
    await provide(webcam);
  },
  context: async ({ playwright, webcam }, provide) => {
    const browser = await playwright.chromium.launch({
      ...LAUNCH_OPTIONS,
      args: [
        ...LAUNCH_OPTIONS.args,
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        `--use-file-for-fake-video-capture=${webcam.videoPath}`,
      ],
    });
    await provide(await browser.newContext({ permissions: ['camera'] }));
    await browser.close();
  },
  externalRequests: async ({ context }, provide) => {
    const urls: string[] = [];
    await context.route(/^https?:\/\/(?!localhost[:/])/, (route) => {
      urls.push(route.request().url());
      return route.abort();
    });
    await provide(urls);
  },
});
