import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  launchApp,
  pressButton,
  SAVE_FAILED,
  TEAM_CODE,
  TEST_CODE,
} from '../support/appDriver';
import { START_TIME } from '../support/raceFixture';

async function scanTeamCode(text = TEAM_CODE) {
  const app = await launchApp();
  await pressButton('Scan team code');
  await app.presentCode(text);
  return app;
}

test('the Test code is not a team code', async () => {
  await scanTeamCode(TEST_CODE);

  expect(screen.getByText('Not a team code')).toBeOnTheScreen();
});

test('Cancel ignores the code that is still in view', async () => {
  const app = await scanTeamCode();
  await pressButton('Cancel');
  await app.presentCode(TEAM_CODE);

  expect(screen.queryByText(/Register team/)).toBeNull();
});

test('Cancel ignores the code that came back into view while the dialog was open', async () => {
  const app = await scanTeamCode();
  await advanceTime(2_000);
  await app.presentCode(TEAM_CODE);
  await pressButton('Cancel');
  await app.presentCode(TEAM_CODE);

  expect(screen.queryByText(/Register team/)).toBeNull();
});

test('Cancel resumes scanning', async () => {
  const app = await scanTeamCode();
  await pressButton('Cancel');
  await app.presentCode('##002**Blue Herons##');

  expect(screen.getByText('Register team 002 – Blue Herons?')).toBeVisible();
});

test('another code does not replace the team being confirmed', async () => {
  const app = await scanTeamCode();
  await app.presentCode('##002**Blue Herons##');

  expect(screen.getByText('Register team 001 – Red Foxes?')).toBeVisible();
});

test('the registration time is the time of the decode', async () => {
  const app = await scanTeamCode();
  await advanceTime(3_000);
  await pressButton('Confirm');

  expect((await app.readRaceTables()).race[0].registered_at).toBe(START_TIME);
});

test('a failed write shows the failure and creates no race', async () => {
  const app = await scanTeamCode();
  app.disk.failNextCommit();
  await pressButton('Confirm');

  expect(screen.getByText(SAVE_FAILED)).toBeVisible();
  expect(app.getHapticPatterns()).toEqual([]);
  expect((await app.readRaceTables()).race).toEqual([]);
});

test('Confirm works after a failed write', async () => {
  const app = await scanTeamCode();
  app.disk.failNextCommit();
  await pressButton('Confirm');
  await pressButton('Confirm');

  expect(screen.getByLabelText('Team 001, Red Foxes')).toBeVisible();
});
