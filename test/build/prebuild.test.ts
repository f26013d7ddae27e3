import { cpSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { XML } from 'expo/config-plugins';
import { parse as parsePlist } from 'plist';

import { BUILD_TIMEOUT_MS, createTemporaryDirectory, removeDirectory, runExpo } from './expoCli';

const projectDirectory = createTemporaryDirectory();

beforeAll(() => {
  for (const name of ['package.json', 'app.config.ts', 'assets', 'modules', 'plugins']) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runExpo('cli', ['prebuild', '--no-install'], projectDirectory);
}, BUILD_TIMEOUT_MS);

afterAll(() => removeDirectory(projectDirectory));

function readProjectFile(fileName: string) {
  return readFileSync(path.join(projectDirectory, fileName), 'utf8');
}

async function readManifest(sourceDirectory: string) {
  const manifestPath = path.resolve(projectDirectory, sourceDirectory, 'AndroidManifest.xml');
  return (await XML.readXMLAsync({ path: manifestPath })).manifest;
}

/** Applies Gradle's merge rule to the linked libraries' manifests and the app's source sets. */
async function listPermissions(...sourceSets: string[]) {
  const { modules } = JSON.parse(runExpo('autolinking', ['resolve', '-p', 'android', '--json']));
  const libraryDirectories = modules
    .flatMap(({ projects }) => projects.map(({ sourceDir }) => path.join(sourceDir, 'src/main')))
    .filter((directory) => readdirSync(directory).includes('AndroidManifest.xml'));
  const appDirectories = sourceSets.map((name) => `android/app/src/${name}`);

  const permissions = new Set();
  for (const directory of [...libraryDirectories, ...appDirectories]) {
    for (const { $: attributes } of (await readManifest(directory))['uses-permission'] ?? []) {
      const name = attributes['android:name'].replace('android.permission.', '');
      if (attributes['tools:node'] === 'remove') permissions.delete(name);
      else permissions.add(name);
    }
  }
  return [...permissions].sort();
}

describe('Android', () => {
  test('a release build has only the camera and vibration permissions', async () => {
    expect(await listPermissions('main', 'release')).toEqual(['CAMERA', 'VIBRATE']);
  });

  test('a debug build keeps INTERNET for Metro', async () => {
    expect(await listPermissions('main', 'debug')).toContain('INTERNET');
  });

  test('backups are off', async () => {
    const { application } = await readManifest('android/app/src/main');

    expect(application[0].$['android:allowBackup']).toBe('false');
  });

  test('device transfer excludes the database', async () => {
    const { application } = await readManifest('android/app/src/main');
    const resourceName = application[0].$['android:dataExtractionRules'].slice(1);

    expect(readProjectFile(`android/app/src/main/res/${resourceName}.xml`)).toMatch(
      /<device-transfer>\s*<exclude domain="file" path="SQLite"/,
    );
  });

  test('the activity is portrait', async () => {
    const { application } = await readManifest('android/app/src/main');

    expect(application[0].activity[0].$['android:screenOrientation']).toBe('portrait');
  });

  test('the launcher icon has a monochrome layer', () => {
    expect(readProjectFile('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain(
      '<monochrome',
    );
  });

  test('four Barlow weights are embedded', () => {
    const fontFamily = readProjectFile('android/app/src/main/res/font/xml_barlow.xml');

    expect(fontFamily.match(/<font /g)).toHaveLength(4);
  });
});

describe('iOS', () => {
  const readPlist = (name) => parsePlist(readProjectFile(`ios/Trailstamp/${name}`));

  test('the camera is the only usage description', () => {
    const keys = Object.keys(readPlist('Info.plist'));

    expect(keys.filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSCameraUsageDescription',
    ]);
  });

  test('the privacy manifest declares no tracking and no collected data', () => {
    expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test('the privacy manifest declares the boot time API', () => {
    expect(readPlist('PrivacyInfo.xcprivacy').NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategorySystemBootTime',
      NSPrivacyAccessedAPITypeReasons: ['35F9.1'],
    });
  });

  test('the clock module excludes the database directory from backups', () => {
    expect(readProjectFile('modules/device-clock/ios/DeviceClockModule.swift')).toMatch(
      /OnCreate[^}]*excludeDatabaseFromBackup\(\)[^]*"SQLite"[^]*isExcludedFromBackup = true/,
    );
  });

  test('four Barlow weights are embedded', () => {
    expect(readPlist('Info.plist').UIAppFonts).toHaveLength(4);
  });
});
