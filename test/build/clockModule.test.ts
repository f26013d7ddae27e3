import { readFileSync } from 'node:fs';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

import { runExpo } from './expoCli';

registerDynamicLanguage({ kotlin, swift });

/** The parser reports a missing token as an empty leaf, not as an ERROR node. */
function findSyntaxErrors(node): string[] {
  const isError = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isError
    ? [`line ${node.range().start.line + 1}`]
    : node.children().flatMap(findSyntaxErrors);
}

describe.each([
  ['kotlin', 'android/src/main/java/expo/modules/deviceclock/DeviceClockModule.kt'],
  ['swift', 'ios/DeviceClockModule.swift'],
])('the %s source', (language, fileName) => {
  const source = readFileSync(`modules/device-clock/${fileName}`, 'utf8');

  test('has no syntax error', () => {
    expect(findSyntaxErrors(parse(language, source).root())).toEqual([]);
  });

  test('fails the check if a bracket is removed', () => {
    const brokenSource = source.replace('("DeviceClock")', '("DeviceClock"');

    expect(findSyntaxErrors(parse(language, brokenSource).root())).not.toEqual([]);
  });
});

test.each([
  ['android', 'expo.modules.deviceclock.DeviceClockModule'],
  ['apple', 'DeviceClockModule'],
])('autolinking finds the module on %s', (platform, className) => {
  const { modules } = JSON.parse(
    runExpo('autolinking', ['resolve', '--platform', platform, '--json']),
  );
  const clockModule = modules.find(({ packageName }) => packageName === 'device-clock');

  expect(JSON.stringify(clockModule)).toContain(`"${className}"`);
});
