import { formatCount, formatShortDuration, formatEmbeddedText, formatSplit } from '../formatting';

test.each([
  [0, '0 passages'],
  [1, '1 passage'],
  [1500, '1,500 passages'],
])('formatCount(%i) is %j', (count, expected) => {
  expect(formatCount(count, 'passage')).toBe(expected);
});

test.each([
  [0, 2_533_000, '+42:13'],
  [0, 5_795_000, '+1:36:35'],
  [0, 90_000_000, '+25:00:00'],
  [999, 1_001, '+0:01'],
  [65_000, 0, '−1:05'],
])('formatSplit(%i, %i) is %j', (fromMs, toMs, expected) => {
  expect(formatSplit(fromMs, toMs)).toBe(expected);
});

test.each([
  [5_600, '6 s'],
  [-600_000, '10 min'],
  [90_000, '1 min 30 s'],
  [3_900_000, '1 h 5 min'],
])('formatShortDuration(%i) is %j', (durationMs, expected) => {
  expect(formatShortDuration(durationMs)).toBe(expected);
});

describe('formatEmbeddedText', () => {
  test('leaves a short left-to-right text unchanged', () => {
    expect(formatEmbeddedText('São João')).toBe('São João');
  });

  test('truncates without splitting a surrogate pair', () => {
    expect(formatEmbeddedText('🦊'.repeat(61))).toBe(`${'🦊'.repeat(60)}…`);
  });

  test('isolates right-to-left text', () => {
    expect(formatEmbeddedText('נחל')).toBe('\u200E\u2068נחל\u2069');
  });
});
