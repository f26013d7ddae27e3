import { mkdirSync, writeFileSync } from 'node:fs';

import { test } from '../browser/fakeWebcam';
import { Organizer } from '../browser/organizer';
import { rasterizePdf } from '../browser/pdfImages';
import { drawQrImage } from '../browser/qrImages';
import { buildTeamCodes } from '../support/teamCodes';

const TEAM_NAMES = [
  'Red Foxes',
  'Equipe São João 🦊',
  'Blue Herons',
  'Night Owls',
  'The Northumberland Fell Runners and Midnight Orienteers Club',
  'ثعالب الصحراء',
  'Moor Hares',
];
const TEAMS_TEXT = ['Id\tName', ...TEAM_NAMES.map((name, index) => `00${index + 1}\t${name}`)].join(
  '\n',
);
const CONTROL_POINTS_TEXT =
  'PC 01\nPC 02\nRiver crossing\nUpper Blackwater reservoir north outflow';

test.use({ viewport: { width: 1366, height: 820 }, deviceScaleFactor: 1.5 });

function buildTeam(teamNumber: number, options = {}) {
  return buildTeamCodes({
    teamId: `00${teamNumber}`,
    teamName: TEAM_NAMES[teamNumber - 1],
    ...options,
  });
}

/** One team in each status. */
async function enterSampleEvent(organizer: Organizer) {
  const teams = await Promise.all(
    [1, 2, 3, 4, 5, 6, 7].map((number) =>
      buildTeam(number, {
        passageCount: 3 + (number % 3),
        clockFlags: number === 2 ? 'R2,CF' : 'OK',
      }),
    ),
  );
  const [verified, unkeyed, unsigned, altered, forged, checkedIn, conflicted] = teams;
  const [forgery, secondPhone] = await Promise.all([
    buildTeam(5),
    buildTeam(7, { passageCount: 2 }),
  ]);
  await organizer.enterCodes(
    ...[verified, unsigned, altered, forged, checkedIn, conflicted, secondPhone].map(
      ({ key }) => key,
    ),
    ...[unkeyed, forgery, conflicted, secondPhone].flatMap(({ payload, signature }) => [
      payload,
      signature,
    ]),
    ...[unsigned.payload, altered.payload.replace('PC 02', 'PC 09'), altered.signature],
    ...[verified.payload, verified.signature],
  );
  await organizer.expectNotice('Verified');
}

async function enterParts(organizer: Organizer, selectCodes, expectedNotice: string) {
  const teams = await Promise.all([1, 3].map((number) => buildTeam(number, { passageCount: 150 })));
  await organizer.enterCodes(...selectCodes(...teams));
  await organizer.expectNotice(expectedNotice);
}

const STATES = {
  empty: async () => undefined,
  async results(organizer) {
    await enterSampleEvent(organizer);
  },
  async passages(organizer) {
    await enterSampleEvent(organizer);
    await organizer.getRow('002').click();
  },
  async conflict(organizer) {
    await enterSampleEvent(organizer);
    await organizer.getRow('007').click();
    await organizer.pressButton('Use key 2');
  },
  async webcam(organizer, webcam) {
    webcam.showImages(await drawQrImage((await buildTeam(1)).key));
    await organizer.pressButton('Start webcam');
    await organizer.expectNotice('Checked in');
  },
  async 'webcam-denied'(organizer) {
    await organizer.page.evaluate(() => {
      navigator.mediaDevices.getUserMedia = () =>
        Promise.reject(new DOMException('', 'NotAllowedError'));
    });
    await organizer.pressButton('Start webcam');
    await organizer.enterCodes('https://example.org');
    await organizer.expectNotice('Not read');
  },
  'parts-missing': (organizer) =>
    enterParts(organizer, ({ parts }) => [parts[0], parts[2]], 'Part 2 of 3'),
  rescan: (organizer) =>
    enterParts(
      organizer,
      (first, second) => [
        first.key,
        first.parts[0],
        second.parts[1],
        first.parts[2],
        first.signature,
      ],
      'again',
    ),
  'signature-unpaired': (organizer) =>
    enterParts(organizer, ({ signature }) => [signature], 'no result'),
  'check-in-closed': (organizer) =>
    enterParts(organizer, (first, second) => [...first.parts, second.key], 'closed'),
  async 'not-stored'(organizer) {
    await organizer.failWrites();
    await enterParts(organizer, ({ key }) => [key], 'Could not save');
  },
  async clear(organizer) {
    await enterSampleEvent(organizer);
    await organizer.pressButton('Clear event');
  },
  async 'open-failed'({ page }) {
    await page.addInitScript(() => Object.defineProperty(window, 'indexedDB', { value: null }));
    await page.reload();
    await page.getByRole('alert').waitFor();
  },
  async narrow(organizer) {
    await organizer.page.setViewportSize({ width: 800, height: 1500 });
    await enterSampleEvent(organizer);
  },
  'print-empty': (organizer) => organizer.pressButton('Print codes'),
  print: (organizer) => organizer.enterLists(TEAMS_TEXT, CONTROL_POINTS_TEXT),
  'print-refused': (organizer) =>
    organizer.enterLists('001,Red Foxes\n001,Again\nPC,Team', 'PC 01\nTest'),
};

for (const colorScheme of ['light', 'dark'] as const) {
  for (const [name, showState] of Object.entries(STATES)) {
    test(`organizer-${colorScheme}/${name}`, async ({ page, webcam }) => {
      await page.emulateMedia({ colorScheme });
      const organizer = await Organizer.open(page);
      await page.getByLabel('QR text').waitFor();
      await showState(organizer, webcam);
      await page.evaluate(() => scrollTo(0, 0));
      await page.waitForTimeout(300);
      await page.screenshot({
        path: `screenshots/organizer-${colorScheme}/${name}.png`,
        fullPage: true,
      });
    });
  }
}

test('organizer-pages', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  const organizer = await Organizer.open(page);
  const longRow = `${'EXPEDITION-'.repeat(4)}8\t${'Midnight Orienteers '.repeat(25)}`;
  await organizer.enterLists(`${TEAMS_TEXT}\n${longRow}`, `${CONTROL_POINTS_TEXT}\nWWWWWWWW`);
  await page.getByRole('button', { name: 'Print 8 pages' }).waitFor();
  mkdirSync('screenshots/organizer-pages', { recursive: true });
  for (const [index, image] of (await rasterizePdf(await organizer.printPdf())).entries()) {
    writeFileSync(`screenshots/organizer-pages/${index + 1}.png`, image);
  }
});
