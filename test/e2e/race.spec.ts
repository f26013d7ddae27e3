import { expect } from '@playwright/test';

import { test } from '../browser/fakeWebcam';
import { Preview } from '../browser/preview';
import { drawQrImage, readQrImage } from '../browser/qrImages';
import { verifyWithReference } from '../support/referenceVerifier';

test.use({ deviceScaleFactor: 2, colorScheme: 'dark' });

async function readSignatureCode(preview: Preview) {
  await preview.selectVerificationTab();
  return readQrImage(await preview.captureCode('Verification code'));
}

test('a race scanned through the real camera view gives a result that verifies', async ({
  page,
  webcam,
  externalRequests,
}) => {
  const preview = new Preview(page);
  await preview.loadScenario('empty');
  await preview.setControl('Use the real camera');
  const startTime = Date.now();

  webcam.showImages(await drawQrImage('##007**Equipe São João##'));
  await preview.pressButton('Scan team code');
  await preview.pressButton('Confirm');
  await preview.pressButton('Verification code');
  const publicKeyCode = readQrImage(await preview.captureCode('Verification code'));
  await preview.pressButton('Back');

  webcam.showImages(await drawQrImage('##PC**Test##'));
  await preview.pressButton('Scan control point');
  await preview.pressButton('Done');

  const pcIds = ['PC 01', 'Río 2', 'a|b;c'];
  for (const [index, pcId] of pcIds.entries()) {
    webcam.showImages(await drawQrImage(`##PC**${pcId}##`));
    await preview.pressButton('Scan control point');
    await expect(preview.phone.getByLabel(`${index + 1} passage`)).toBeVisible();
  }

  await preview.finishRace();
  const resultCode = readQrImage(await preview.captureCode('Result code'));
  const result = verifyWithReference([resultCode], await readSignatureCode(preview));

  expect(result).toMatchObject({
    teamId: '007',
    teamName: 'Equipe São João',
    passages: pcIds.map((pcId) => ({ pcId })),
    clockFlags: 'OK',
    isChecksumValid: true,
    isSignatureValid: true,
  });
  const times = [
    startTime,
    ...result.passages.map(({ readAt }) => readAt),
    result.finishedAt,
    Date.now(),
  ];
  expect(times).toEqual([...times].sort());
  expect(publicKeyCode).toBe(`##KEY**007**${result.publicKey}##`);
  expect(externalRequests).toEqual([]);
});

test('every part of a 150-passage result decodes, and the joined result verifies', async ({
  page,
}) => {
  const preview = new Preview(page);
  await preview.loadScenario('passages-150');
  await preview.finishRace();
  const parts = [];
  for (const partNumber of [1, 2, 3]) {
    if (partNumber > 1) await preview.pressButton('Next part');
    parts.push(readQrImage(await preview.captureCode(`Result code, part ${partNumber} of 3`)));
  }
  const result = verifyWithReference(parts, await readSignatureCode(preview));

  expect(result).toMatchObject({ isChecksumValid: true, isSignatureValid: true });
  expect(result.passages).toHaveLength(150);
});
