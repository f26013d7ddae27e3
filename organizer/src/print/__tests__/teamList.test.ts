import { parseTeamList } from '../teamList';

const TEAMS = [
  { teamId: '001', teamName: 'Red Foxes' },
  { teamId: '002', teamName: 'São João' },
];

test.each([
  ['tabs', '001\tRed Foxes\n002\tSão João'],
  ['commas and spaces', ' 001 , Red Foxes \n002,São João\n'],
  ['semicolons', '001;Red Foxes\n002;São João'],
  ['quotes', '"001","Red Foxes"\n002, "São João"'],
  ['a BOM, CRLF and a header', '\uFEFF"Team ID";"Team name"\r\n001;Red Foxes\r\n002;São João\r\n'],
  ['a header in another language', 'Número\tEquipe\n001\tRed Foxes\n002\tSão João'],
  ['a header with the name first', 'Name,Bib\nRed Foxes,001\nSão João,002'],
  ['blank rows and empty columns', '\n;;\n001;Red Foxes;;\n\t\n002;São João;;'],
  ['an empty first column', '\t001\tRed Foxes\n\t002\tSão João'],
  [
    'further named columns',
    'Class,Bib number,Team name,Captain\nMixed,001,Red Foxes,\n,002,São João,x',
  ],
  ['the name first in another language', 'Equipe\tNúmero\nRed Foxes\t001\nSão João\t002'],
  ['the name first and no header', 'Red Foxes,001\nSão João,002'],
  ['a header after an empty column', '\tNúmero\tEquipe\n\t001\tRed Foxes\n\t002\tSão João'],
  ['invisible and doubled spaces', '001\u200B,Red\u00A0Foxes\n002,São  João'],
  ['decomposed accents', '001,Red Foxes\n002,São João'.normalize('NFD')],
])('reads a list with %s', (_, text) => {
  expect(parseTeamList(text)).toMatchObject({ items: TEAMS, errors: [] });
});

test.each([
  ['001;Foxes, Red', 'Foxes, Red'],
  ['001,Foxes; Red', 'Foxes; Red'],
  ['001,"Foxes, Red"', 'Foxes, Red'],
  ['001\tThe "Fast" Foxes', 'The "Fast" Foxes'],
  ['001\t"Fast" Foxes', '"Fast" Foxes'],
  ['001,"Foxes, ""Red"""', 'Foxes, "Red"'],
  ['001,1984', '1984'],
  ['Team\tName\n001\tRed Foxes', 'Red Foxes'],
  ['001,A**B', 'A**B'],
])('reads the name in %j', (text, teamName) => {
  expect(parseTeamList(text).items).toEqual([{ teamId: '001', teamName }]);
});

test('keeps the first of several teams whose ids have no digit', () => {
  expect(parseTeamList('FOX,Red Foxes\nHER,Blue Herons').items).toHaveLength(2);
});

test.each([
  ['001,Again', /“001” is already on line 1/],
  ['PC,Team', /“PC” is reserved/],
  ['A**B,Team', /not read this row back/],
  ['7*,Team', /not read this row back/],
  ['RES1/2,Team', /not read this row back/],
  ['003', /name is missing/],
  ['003;Foxes, Red', /another separator/],
  [',Team', /id is missing/],
  ['003,Foxes, Red', /3 columns/],
  ['003,"Foxes', /quotation mark/],
  [`003,${'é'.repeat(300)}`, /600 bytes/],
])('refuses %j with its line and cause', (line, expectedCause) => {
  const { errors } = parseTeamList(`001,Red Foxes\n\n${line}`);

  expect(errors).toEqual([expect.stringMatching(/^Line 3: /)]);
  expect(errors[0]).toMatch(expectedCause);
});

test('a blank name does not take the value of the next column', () => {
  expect(parseTeamList('id\tname\tclass\n001\tRed Foxes\tOpen\n002\t\tMixed').errors).toEqual([
    expect.stringMatching(/^Line 3: the team name is missing/),
  ]);
});

describe('the row limit', () => {
  const buildList = (length) => Array.from({ length }, (_, index) => `${index},Team`).join('\n');

  test('allows 5,000 rows below a header', () => {
    expect(parseTeamList(`id,name\n${buildList(5_000)}`).items).toHaveLength(5_000);
  });

  test('refuses 5,001 rows', () => {
    expect(parseTeamList(buildList(5_001)).errors).toEqual([
      'This list has 5,001 rows. The limit is 5,000.',
    ]);
  });
});
