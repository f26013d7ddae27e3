import { expect, test } from '@playwright/test';

import { Preview } from '../browser/preview';

test('expo-sqlite keeps a passage across a reload', async ({ page }) => {
  const preview = new Preview(page);
  await preview.loadScenario('passages-3');
  await preview.pressButton('Scan control point');
  await preview.emitScan('##PC**PC 04##');
  await expect(preview.phone.getByLabel('4 passages')).toBeVisible();
  await page.reload();

  await expect(preview.phone.getByLabel('4 passages')).toBeVisible();
});

test('expo-sqlite rolls back a failed write and accepts the retry', async ({ page }) => {
  const preview = new Preview(page);
  await preview.loadScenario('passages-3');
  await preview.setControl('Fail the next write');
  await preview.pressButton('Scan control point');
  await preview.emitScan('##PC**PC 04##');
  await preview.pressButton('Try again');
  await preview.emitScan('##PC**PC 04##');

  await expect(preview.phone.getByLabel('4 passages')).toBeVisible();
});

test('scrolling reaches the last passage of a long race', async ({ page }) => {
  const preview = new Preview(page);
  await preview.loadScenario('passages-150');
  await preview.pressButton('Passages');
  await preview.phone.getByLabel(/^Passage 1,/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3_000);
    await expect(preview.phone.getByLabel(/^Passage 150,/)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
});
