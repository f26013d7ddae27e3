import type { Page } from '@playwright/test';

import { Preview } from './preview';

type Step = (preview: Preview) => Promise<unknown>;

export interface AppState {
  name: string;
  scenario: string;
  steps: Step[];
}

export interface DisplayVariant {
  name: string;
  colorScheme: 'light' | 'dark';
  controls: string[];
}

const SAMPLE_TIME = '2027-03-14T02:58:00Z';
const LONG_PC_CODE = '##PC**Lower Blackwater reservoir south outflow##';
const LONG_TEAM_CODE = `##${'TEAM-'.repeat(8)}**${'Midnight Orienteers '.repeat(25)}##`;

const pressButton = (name) => (preview) => preview.pressButton(name);
const pressControl = (name) => (preview) => preview.pressControl(name);
const enableControl = (label) => (preview) => preview.setControl(label);
const emitScan = (text) => (preview) => preview.emitScan(text);
const waitForText = (text) => (preview) => preview.waitForText(text);
const waitForCode = (label) => (preview) => preview.waitForCode(label);
const selectVerificationTab = (preview) => preview.selectVerificationTab();
const typeConfirmation = (preview) => preview.phone.getByRole('textbox').fill('NEW');
const waitForConfirmButton = (preview) =>
  preview.phone.getByRole('button', { name: 'Finish race' }).click({ trial: true });

const openScanner = pressButton('Scan control point');
const openTeamScanner = pressButton('Scan team code');
const openPassages = [pressButton('Passages'), waitForText(/recorded|appears here/)];
const openResult = pressButton('Show result code');
const failNextWrite = enableControl('Fail the next write');
const moveClock = pressControl('Move clock +10 min');
const disableAutomaticTime = (preview) => preview.setControl('Automatic time', false);
const saveFailure = waitForText('Could not save – try again');
const scanPc = emitScan('##PC**PC 12##');
const scanTest = emitScan('##PC**Test##');
const scanTeam = emitScan('##001**Red Foxes##');

// prettier-ignore
const STATE_TABLE: [name: string, scenario: string, ...steps: Step[]][] = [
  ['home-empty', 'empty'],
  ['home-registered', 'registered'],
  ['home-racing', 'passages-15'],
  ['home-1500', 'passages-1500'],
  ['home-finished', 'finished-150'],
  ['home-blocked', 'passages-15', moveClock, pressControl('Restart the app'), waitForText('Clock Blocked')],
  ['home-long-names', 'long-names'],
  ['home-longest-name', 'longest-name'],
  ['home-international', 'international'],
  ['home-right-to-left', 'right-to-left'],
  ['ios-notice', 'empty', enableControl('iOS clock behaviour'), waitForText('Keep the time automatic')],
  ['finish', 'passages-15', pressButton('Finish race'), waitForConfirmButton],
  ['finish-one-passage', 'passages-1', pressButton('Finish race'), waitForConfirmButton],
  ['finish-failed', 'long-names', moveClock, failNextWrite, (preview) => preview.finishRace(), saveFailure],
  ['new-race', 'finished-150', pressButton('New race'), typeConfirmation],
  ['new-race-failed', 'finished-1', failNextWrite, pressButton('New race'), typeConfirmation, pressButton('Delete and start a new race'), saveFailure],
  ['scanner-searching', 'passages-3', openScanner, waitForText('Hold the code')],
  ['scanner-torch', 'passages-3', openScanner, (preview) => preview.phone.getByRole('switch').click(), waitForText('Not reading?')],
  ['scanner-recorded', 'passages-3', openScanner, scanPc, waitForText('recorded at')],
  ['scanner-recorded-long', 'passages-3', openScanner, emitScan(LONG_PC_CODE), waitForText('recorded at')],
  ['scanner-recorded-right-to-left', 'passages-3', openScanner, emitScan('##PC**الوادي 3##'), waitForText('recorded at')],
  ['scanner-test', 'registered', openScanner, scanTest, waitForText('Test reading OK')],
  ['scanner-duplicate', 'passages-3', openScanner, scanPc, waitForText('recorded at'), openScanner, scanPc, waitForText('Already recorded')],
  ['scanner-failed', 'passages-3', failNextWrite, openScanner, scanPc, saveFailure],
  ['scanner-test-failed', 'registered', failNextWrite, openScanner, scanTest, saveFailure],
  ['scanner-failed-after-close', 'passages-3', failNextWrite, enableControl('Hold writes'), openScanner, scanPc, pressButton('Close scanner'), (preview) => preview.setControl('Hold writes', false), saveFailure],
  ['scanner-wrong-code', 'passages-3', openScanner, scanTeam, waitForText('This is a team code')],
  ['team-wrong-code', 'empty', openTeamScanner, scanPc, waitForText('Not a team code')],
  ['team-confirm', 'empty', openTeamScanner, scanTeam, waitForText('Register team')],
  ['team-confirm-long', 'empty', failNextWrite, openTeamScanner, emitScan(LONG_TEAM_CODE), pressButton('Confirm'), saveFailure],
  ['camera-not-asked', 'empty', enableControl('Permission not yet asked'), openTeamScanner, waitForText('needs the camera')],
  ['camera-denied', 'passages-3', enableControl('Deny the camera'), openScanner, waitForText('needs the camera')],
  ['camera-failed', 'passages-3', enableControl('Camera fails to start'), openScanner, waitForText('did not start')],
  ['clock-setting-off', 'passages-15', disableAutomaticTime, openScanner, waitForText('Turn on automatic time')],
  ['clock-drift', 'passages-15', openScanner, waitForText('Hold the code'), moveClock, scanPc, waitForText('was not recorded')],
  ['clock-still-blocked-ios', 'passages-1', enableControl('iOS clock behaviour'), pressButton('Got it'), moveClock, openScanner, pressButton('Check again')],
  ['passages', 'overnight', ...openPassages],
  ['passages-empty', 'registered', ...openPassages],
  ['passages-1500', 'passages-1500', ...openPassages],
  ['passages-long-names', 'long-names', ...openPassages],
  ['passages-right-to-left', 'right-to-left', ...openPassages],
  ['passages-failed', 'passages-3', enableControl('Fail reads'), pressButton('Passages'), waitForText('Could not load')],
  ['result-single', 'finished-3', openResult, waitForCode('Result code')],
  ['result-parts', 'finished-150', openResult, pressButton('Next part'), waitForCode('Result code, part 2 of 3')],
  ['result-verification', 'finished-150', openResult, selectVerificationTab, waitForCode('Verification code')],
  ['result-long-names', 'long-names', (preview) => preview.finishRace(), waitForCode('Result code')],
  ['check-in-code', 'registered', pressButton('Verification code'), waitForCode('Verification code')],
  ['code-too-long', 'oversized-id', pressButton('Verification code'), waitForText('Too long')],
  ['open-failed', 'passages-3', enableControl('Fail reads'), pressControl('Restart the app'), waitForText('Could not open')],
  ['render-error', 'passages-3', enableControl('Scanner throws in render'), openScanner, waitForText('Something went wrong')],
];

export const APP_STATES: AppState[] = STATE_TABLE.map(([name, scenario, ...steps]) => ({
  name,
  scenario,
  steps,
}));

export const SMALL_LARGE_TEXT: DisplayVariant = {
  name: '320-large-text',
  colorScheme: 'light',
  controls: ['Small phone', 'Large text'],
};

export const DISPLAY_VARIANTS: DisplayVariant[] = [
  { name: '390-light', colorScheme: 'light', controls: [] },
  { name: '390-dark', colorScheme: 'dark', controls: [] },
  { name: '320-light', colorScheme: 'light', controls: ['Small phone'] },
  { name: '320-dark', colorScheme: 'dark', controls: ['Small phone'] },
  { name: '390-large-text', colorScheme: 'light', controls: ['Large text'] },
  SMALL_LARGE_TEXT,
];

/** Brings the app to `state`, then pauses the page's timers so that a banner or toast stays. */
export async function showAppState(page: Page, state: AppState, variant: DisplayVariant) {
  const preview = new Preview(page);
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.clock.install({ time: SAMPLE_TIME });
  await preview.loadScenario(state.scenario);
  for (const label of variant.controls) await preview.setControl(label);
  await preview.phone.getByRole('button').first().waitFor();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5_000);
  for (const step of state.steps) await runWithClock(page, step(preview));
  await page.clock.runFor(400);
  await page.mouse.move(0, 0);
  return preview;
}

/** Advances the paused clock until `task` settles, so that a slow machine cannot miss a banner. */
async function runWithClock(page: Page, task: Promise<unknown>) {
  const hasSettled = task.then(() => true);
  const waitForPollInterval = () => new Promise((resolve) => setTimeout(resolve, 100, false));
  while (!(await Promise.race([hasSettled, waitForPollInterval()]))) await page.clock.runFor(100);
}
