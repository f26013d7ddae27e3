const fs = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const EXTRACTION_RULES = `<data-extraction-rules>
  <cloud-backup>
    <exclude domain="file" path="SQLite" />
  </cloud-backup>
  <device-transfer>
    <exclude domain="file" path="SQLite" />
  </device-transfer>
</data-extraction-rules>
`;

/**
 * Excludes the database from device-to-device transfer, which ignores `allowBackup` from
 * Android 12 on.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutDeviceTransfer(config) {
  const configWithManifest = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
  return withDangerousMod(configWithManifest, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await fs.mkdir(directory, { recursive: true });
      await fs.writeFile(path.join(directory, 'data_extraction_rules.xml'), EXTRACTION_RULES);
      return modConfig;
    },
  ]);
};
