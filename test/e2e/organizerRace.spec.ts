import { expect } from '@playwright/test';

import { test } from '../browser/fakeWebcam';
import { Organizer } from '../browser/organizer';
import { rasterizePdf } from '../browser/pdfImages';
import { Preview } from '../browser/preview';
import { drawQrImage } from '../browser/qrImages';
import { buildTeamCodes } from '../support/teamCodes';

// A phone screenshot at this scale nearly fills the height of a 1080p frame.
test.use({ deviceScaleFactor: 1.25 });

async function showToWebcam(
  organizer: Organizer,
  webcam,
  images: Buffer[],
  expectedNotice: string,
) {
  webcam.showImages(...images);
  await organizer.page.bringToFront();
  await organizer.pressButton('Start webcam');
  await organizer.expectNotice(expectedNotice);
  await organizer.pressButton('Stop webcam');
}

test('printed codes run a race in the app, and its screens come out as "Verified"', async ({
  context,
  webcam,
  externalRequests,
}) => {
  const organizer = await Organizer.open(await context.newPage());
  await organizer.enterLists('id;name\n007;Equipe São João', 'PC 01\nRío 2');
  await expect(organizer.page.getByRole('button', { name: 'Print 4 pages' })).toBeEnabled();
  const [teamCard, firstSign, secondSign, testSign, ...otherPages] = await rasterizePdf(
    await organizer.printPdf(),
  );
  expect(otherPages).toHaveLength(0);
  await organizer.pressButton('Results');

  const preview = new Preview(await context.newPage());
  await preview.loadScenario('empty');
  await preview.setControl('Use the real camera');
  webcam.showImages(teamCard);
  await preview.pressButton('Scan team code');
  await preview.pressButton('Confirm');
  await preview.pressButton('Verification code');
  await showToWebcam(
    organizer,
    webcam,
    [await preview.captureCode('Verification code')],
    'Checked in',
  );

  await preview.page.bringToFront();
  await preview.pressButton('Back');
  webcam.showImages(testSign);
  await preview.pressButton('Scan control point');
  await preview.pressButton('Done');
  for (const [index, sign] of [firstSign, secondSign].entries()) {
    webcam.showImages(sign);
    await preview.pressButton('Scan control point');
    await expect(preview.phone.getByLabel(`${index + 1} passage`)).toBeVisible();
  }
  await preview.finishRace();
  const resultImage = await preview.captureCode('Result code');
  await preview.selectVerificationTab();
  const signatureImage = await preview.captureCode('Verification code');
  await showToWebcam(organizer, webcam, [resultImage, signatureImage], 'Verified');

  await expect(organizer.getRow('007')).toContainText('Equipe São João');
  // The last cell is empty: both suffixed ids are on the printed course.
  await expect(organizer.getRow('007').getByRole('cell')).toHaveText(['2', /\d/, 'Verified', '']);
  expect(externalRequests).toEqual([]);
});

test('the parts of a 150-passage result join from webcam video', async ({ context, webcam }) => {
  const preview = new Preview(await context.newPage());
  await preview.loadScenario('finished-150');
  await preview.pressButton('Show result code');
  const images = [];
  for (const partNumber of [1, 2, 3]) {
    if (partNumber > 1) await preview.pressButton('Next part');
    images.push(await preview.captureCode(`Result code, part ${partNumber} of 3`));
  }
  await preview.selectVerificationTab();
  images.push(await preview.captureCode('Verification code'));
  await context.setOffline(true);
  const organizer = await Organizer.open(await context.newPage());
  await showToWebcam(organizer, webcam, images.reverse(), 'Checksum matches');

  await expect(organizer.getRow('001').getByRole('cell').first()).toHaveText('150');
});

for (const [signer, expectedStatus] of [
  ['team', 'Altered'],
  ['forgery', 'Different phone'],
]) {
  test(`a forged result with the ${signer}'s verification code is "${expectedStatus}"`, async ({
    page,
    webcam,
  }) => {
    const team = await buildTeamCodes();
    const forgery = await buildTeamCodes({ passageCount: 9, deviceSession: team.deviceSession });
    const organizer = await Organizer.open(page);
    await organizer.enterCodes(team.key);
    const images = await Promise.all(
      [forgery.payload, { team, forgery }[signer].signature].map(drawQrImage),
    );
    await showToWebcam(organizer, webcam, images, expectedStatus);

    await expect(organizer.getRow('001')).toContainText(expectedStatus);
  });
}
