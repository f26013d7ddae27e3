test('a missing native module fails at import', () => {
  expect(() => jest.requireActual('../clock')).toThrow(/DeviceClock/);
});
