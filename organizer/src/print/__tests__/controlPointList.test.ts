import { parseControlPointList } from '../controlPointList';

const SECRET = 'ab'.repeat(32);

function listPcIds(text: string, secret: string | null = SECRET) {
  return parseControlPointList(text, secret).items.map(({ pcId }) => pcId);
}

test('reads one id per line, without suffixes when they are off', () => {
  expect(listPcIds('\uFEFF PC 01 \r\n\r\nRío, north\t\r\n', null)).toEqual(['PC 01', 'Río, north']);
});

test('removes the separators and quotes of a CSV column', () => {
  expect(listPcIds('PC 01;;\n"Bridge, north",', null)).toEqual(['PC 01', 'Bridge, north']);
});

test('a suffix has four characters and no look-alikes', () => {
  const pcIds = listPcIds(Array.from({ length: 500 }, (_, index) => `PC${index}`).join('\n'));

  expect(pcIds.filter((pcId) => /^PC\d+ [^01OIL2Z5S6G8BU\W]{4}$/.test(pcId))).toHaveLength(500);
});

test('a suffix stays the same when the list is edited', () => {
  expect(listPcIds('PC 09\nPC 07')[1]).toBe(listPcIds('PC 07\nPC 08')[0]);
});

test('a stored secret keeps giving the suffix of the released version', () => {
  expect(listPcIds('PC 07')).toEqual(['PC 07 YPPP']);
});

test('another event gives another suffix', () => {
  expect(listPcIds('PC 07', 'cd'.repeat(32))).not.toEqual(listPcIds('PC 07'));
});

test.each([
  ['PC 01 ', /^Line 2: .*already on line 1/],
  ['test', /^Line 2: .*never recorded/],
  ['Teste', /^Line 2: .*never recorded/],
  ['PC 02\tRiver', /^Line 2: .*several columns/],
  ['PC\u202802', /^Line 2: .*not read this id back/],
])('refuses %j with its line and cause', (line, expected) => {
  expect(parseControlPointList(`PC 01\n${line}`, SECRET).errors).toEqual([
    expect.stringMatching(expected),
  ]);
});
