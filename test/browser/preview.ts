import type { Locator, Page } from '@playwright/test';

/** Drives the preview: the app inside the phone frame, and the control panel beside it. */
export class Preview {
  readonly phone: Locator;
  readonly panel: Locator;

  constructor(readonly page: Page) {
    this.phone = page.getByTestId('phone');
    this.panel = page.getByRole('complementary', { name: 'Control panel' });
  }

  async loadScenario(name: string) {
    await this.page.goto(`/?scenario=${name}`);
    await this.phone.getByRole('button').first().waitFor();
  }

  pressButton(name: string) {
    return this.phone.getByRole('button', { name, exact: true }).click();
  }

  pressControl(name: string) {
    return this.panel.getByRole('button', { name, exact: true }).click();
  }

  setControl(label: string, isChecked = true) {
    return this.panel.getByLabel(label, { exact: true }).setChecked(isChecked);
  }

  waitForText(text: string | RegExp) {
    return this.phone.getByText(text).filter({ visible: true }).first().waitFor();
  }

  async emitScan(text: string) {
    await this.phone.getByTestId('fake-camera').waitFor();
    await this.panel.getByLabel('QR text').fill(text);
    await this.pressControl('Emit scan');
  }

  async finishRace() {
    await this.pressButton('Finish race');
    await this.waitForText('Finish the race?');
    await this.pressButton('Finish race');
  }

  selectVerificationTab() {
    return this.phone.getByRole('tab', { name: '2 · Verification' }).click();
  }

  waitForCode(label: string) {
    return this.phone.getByRole('img', { name: label, exact: true }).locator('path').waitFor();
  }

  /** A screenshot of the whole phone, once the code named `label` is drawn. */
  async captureCode(label: string) {
    await this.waitForCode(label);
    return this.captureScreen();
  }

  captureScreen(path?: string) {
    return this.phone.screenshot({ path, style: '.phone-screen { border-radius: 0 !important }' });
  }
}
