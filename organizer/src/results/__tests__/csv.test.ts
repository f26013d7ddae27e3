import Papa from 'papaparse';

import { buildTeamCodes } from '../../../../test/support/teamCodes';
import { buildCsv } from '../csv';

import { readIntoNewEvent } from './eventFixture';

async function exportTeam(options) {
  const { key, payload, signature } = await buildTeamCodes(options);
  return buildCsv((await readIntoNewEvent(key, payload, signature)).rows);
}

function parseRecords(csv: string) {
  return Papa.parse(csv, { header: true }).data;
}

test('has one row per passage, with ISO times that carry the offset', async () => {
  setTimeZone('Europe/Warsaw');
  const passages = [
    { pcId: 'Río 1', readAt: Date.parse('2027-03-28T00:50:00.120Z') },
    { pcId: 'PC 02', readAt: Date.parse('2027-03-28T01:10:00.620Z') },
  ];
  const finishedAt = Date.parse('2027-03-28T02:00:00Z');
  const csv = await exportTeam({ teamName: 'São, "João"', passages, finishedAt, clockFlags: 'CF' });
  const teamCells =
    '001,"São, ""João""",Verified,The clock check failed at the finish,1,Verified,2027-03-28T04:00:00.000+02:00';

  expect(csv.split('\r\n').slice(1)).toEqual([
    `${teamCells},1,Río 1,2027-03-28T01:50:00.120+01:00,`,
    `${teamCells},2,PC 02,2027-03-28T03:10:00.620+02:00,1200500`,
  ]);
});

test('starts with a byte order mark', async () => {
  expect(await exportTeam({})).toMatch(/^\uFEFFteam_id,/);
});

test.each([
  ['=1+1', "'=1+1"],
  ['+1', "'+1"],
  ['-1', "'-1"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['\t=1+1', "'\t=1+1"],
  ['a;=1+1', "a;'=1+1"],
  ['a;"=1+1', `a;'"=1+1`],
])('writes %j as the text %j', async (text, expected) => {
  const csv = await exportTeam({
    teamId: text,
    teamName: text,
    passages: [{ pcId: text, readAt: 1 }],
  });

  expect(parseRecords(csv)).toMatchObject([
    { team_id: expected, team_name: expected, control_point: expected },
  ]);
});

test('has one row for a team with no passages', async () => {
  expect(parseRecords(await exportTeam({ passageCount: 0 }))).toMatchObject([
    { team_id: '001', seq: '' },
  ]);
});

test('has one row for a team that has only checked in', async () => {
  const { rows } = await readIntoNewEvent((await buildTeamCodes()).key);

  expect(parseRecords(buildCsv(rows))).toMatchObject([{ status: 'Checked in', finished_at: '' }]);
});

test('has both results of an open conflict', async () => {
  const phones = await Promise.all([1, 2].map((passageCount) => buildTeamCodes({ passageCount })));
  const { rows } = await readIntoNewEvent(...phones.map(({ payload }) => payload));

  expect(parseRecords(buildCsv(rows)).map((record) => record.result_number)).toEqual([
    '1',
    '2',
    '2',
  ]);
});
