import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { expect, type Locator, type Page } from '@playwright/test';

const ORGANIZER_URL = pathToFileURL(path.resolve('organizer/dist/index.html')).href;

/** Drives the built organizer page from `file://`. */
export class Organizer {
  readonly notice: Locator;

  constructor(readonly page: Page) {
    this.notice = page.getByRole('status', { name: 'Latest read' });
  }

  static async open(page: Page) {
    await page.goto(ORGANIZER_URL);
    return new Organizer(page);
  }

  pressButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true }).click();
  }

  getRow(teamId: string) {
    return this.page
      .getByRole('row')
      .filter({ has: this.page.getByTitle(teamId, { exact: true }) });
  }

  /** Enters each text without waiting for its result, as a USB scanner does. */
  async enterCodes(...texts: string[]) {
    const field = this.page.getByLabel('QR text');
    for (const text of texts) {
      await field.fill(text);
      await field.press('Enter');
    }
  }

  expectNotice(text: string) {
    return expect(this.notice).toContainText(text);
  }

  async enterLists(teamsText: string, controlPointsText: string) {
    await this.pressButton('Print codes');
    await this.page.getByLabel('Teams', { exact: true }).fill(teamsText);
    await this.page.getByLabel('Control points', { exact: true }).fill(controlPointsText);
  }

  printPdf() {
    return this.page.pdf({ preferCSSPageSize: true });
  }

  /** Makes every later IndexedDB write fail, as a full disk does. */
  failWrites() {
    return this.page.evaluate(() => {
      IDBObjectStore.prototype.put = () => {
        throw new DOMException('Injected write error', 'QuotaExceededError');
      };
    });
  }
}
