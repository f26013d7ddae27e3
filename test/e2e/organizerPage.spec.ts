import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { Organizer } from '../browser/organizer';
import { rasterizePdf } from '../browser/pdfImages';
import { buildTeamCodes } from '../support/teamCodes';

const MARKUP_NAME = '<img src=x onerror=alert(1)>';

test.use({ offline: true });

async function openWithVerifiedTeam(page, options = {}) {
  const organizer = await Organizer.open(page);
  const { key, payload, signature } = await buildTeamCodes(options);
  await organizer.enterCodes(key, payload, signature);
  await organizer.expectNotice('Verified');
  return organizer;
}

test('a verified result survives a reload', async ({ page }) => {
  const organizer = await openWithVerifiedTeam(page);
  await page.reload();

  await expect(organizer.getRow('001')).toContainText('Verified');
});

test('unfinished parts survive a reload', async ({ page }) => {
  const organizer = await Organizer.open(page);
  const { parts } = await buildTeamCodes({ passageCount: 150 });
  await organizer.enterCodes(parts[2], parts[0]);
  await organizer.expectNotice('Part 2 of 3 missing');
  await page.reload();

  await expect(page.getByRole('region', { name: 'Still needed' })).toContainText(
    'Part 2 of 3 missing',
  );
});

test("a second tab does not overwrite the first tab's reads", async ({ page, context }) => {
  const secondTab = await Organizer.open(await context.newPage());
  await openWithVerifiedTeam(page);
  await secondTab.enterCodes((await buildTeamCodes({ teamId: '002' })).payload);

  await expect(secondTab.getRow('002')).toBeVisible();
  await expect(secondTab.getRow('001')).toContainText('Verified');
});

test("a second tab shows the first tab's lists", async ({ page, context }) => {
  const secondTab = await Organizer.open(await context.newPage());
  await secondTab.pressButton('Print codes');
  await (await Organizer.open(page)).enterLists('', 'PC 07');

  await expect(secondTab.page.getByLabel('Control points', { exact: true })).toHaveValue('PC 07');
});

test('a verification code that was read first is listed after a reload', async ({ page }) => {
  const organizer = await Organizer.open(page);
  const { key, signature } = await buildTeamCodes();
  await organizer.enterCodes(key, signature);
  await organizer.expectNotice('Now scan the result code');
  await page.reload();

  await expect(page.getByRole('region', { name: 'Still needed' })).toContainText(
    'Team 001: result code',
  );
});

test('a read that cannot be stored is reported and adds no row', async ({ page }) => {
  const organizer = await Organizer.open(page);
  await page.getByLabel('QR text').waitFor();
  await organizer.failWrites();
  await organizer.enterCodes((await buildTeamCodes()).key);

  await organizer.expectNotice('Could not save');
  await expect(page.getByText('No teams yet')).toBeVisible();
});

test('a row opens to local times and splits', async ({ page }) => {
  const organizer = await openWithVerifiedTeam(page);
  await organizer.getRow('001').click();
  const secondPassage = page.getByRole('table', { name: 'Passages' }).getByRole('row').nth(2);

  await expect(secondPassage).toHaveText(/2PC 02Sat 13 Mar08:20:23\+10:11/);
});

test('choosing a result ends a conflict', async ({ page }) => {
  const organizer = await openWithVerifiedTeam(page);
  await organizer.enterCodes((await buildTeamCodes({ passageCount: 5 })).payload);
  await expect(organizer.getRow('001')).toContainText('Conflict');
  await organizer.getRow('001').click();
  await organizer.pressButton('Use result 1');

  await expect(organizer.getRow('001')).toContainText('Verified');
});

test('check-in accepts a key after it is reopened', async ({ page }) => {
  const organizer = await openWithVerifiedTeam(page);
  await organizer.pressButton('Reopen check-in');
  await organizer.enterCodes((await buildTeamCodes({ teamId: '002' })).key);

  await expect(organizer.getRow('002')).toContainText('Checked in');
});

test('a USB scanner is read while a button has the focus', async ({ page }) => {
  const organizer = await openWithVerifiedTeam(page);
  await organizer.pressButton('Reopen check-in');
  await page.keyboard.type(`${(await buildTeamCodes({ teamId: '002' })).key}\n`);

  await expect(organizer.getRow('002')).toContainText('Checked in');
});

test('cancelling "Clear event" keeps the results', async ({ page }) => {
  const organizer = await openWithVerifiedTeam(page);
  await organizer.pressButton('Clear event');
  await organizer.pressButton('Cancel');
  await page.reload();

  await expect(organizer.getRow('001')).toBeVisible();
});

test('confirming "Clear event" deletes the results', async ({ page }) => {
  const organizer = await openWithVerifiedTeam(page);
  await organizer.pressButton('Clear event');
  await organizer.pressButton('Delete and clear');

  await expect(page.getByText('No teams yet')).toBeVisible();
});

test('a suffix survives clearing the results and a reload', async ({ page }) => {
  const organizer = await Organizer.open(page);
  await organizer.enterLists('', 'PC 07');
  const signText = await page.getByText(/^PC 07 \w{4}$/).textContent();
  await organizer.pressButton('Results');
  await organizer.pressButton('Clear event');
  await organizer.pressButton('Delete and clear');
  await page.reload();
  await organizer.pressButton('Print codes');

  await expect(page.getByText(/^PC 07 \w{4}$/)).toHaveText(signText);
});

test('printing covers every row, beyond the preview', async ({ page }) => {
  const organizer = await Organizer.open(page);
  const numbers = [1, 2, 3, 4, 5, 6, 7];
  await organizer.enterLists(numbers.map((id) => `${id},Team`).join('\n'), numbers.join('\n'));
  await expect(page.getByRole('button', { name: 'Print 10 pages' })).toBeEnabled();

  expect(await rasterizePdf(await organizer.printPdf())).toHaveLength(10);
});

test('a refused line disables printing', async ({ page }) => {
  const organizer = await Organizer.open(page);
  await organizer.enterLists('001,Red Foxes\nPC,Blue Herons', '');

  await expect(page.getByRole('alert')).toContainText('Line 2');
  await expect(page.getByRole('button', { name: /^Print \d/ })).toBeDisabled();
});

test('markup in a name stays text in the results', async ({ page }) => {
  const passages = [{ pcId: MARKUP_NAME, readAt: 1 }];
  const organizer = await openWithVerifiedTeam(page, { teamName: MARKUP_NAME, passages });
  await organizer.getRow('001').click();

  await expect(page.getByText(MARKUP_NAME)).toHaveCount(3);
  await expect(page.locator('img')).toHaveCount(0);
});

test('markup in a name stays text on the sheets', async ({ page }) => {
  const organizer = await Organizer.open(page);
  await organizer.enterLists(`001,${MARKUP_NAME}`, MARKUP_NAME);

  await expect(page.locator('.sheet').getByText(MARKUP_NAME)).toHaveCount(2);
  await expect(page.locator('img')).toHaveCount(0);
});

test('the downloaded CSV is UTF-8 with a formula kept as text', async ({ page }) => {
  const organizer = await openWithVerifiedTeam(page, { teamName: '=1+1 São' });
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    organizer.pressButton('Export CSV'),
  ]);

  expect(readFileSync(await download.path(), 'utf8')).toMatch(
    /^\uFEFFteam_id,.*\r\n001,'=1\+1 São,Verified,/,
  );
});
