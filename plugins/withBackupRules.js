const { mkdir, writeFile } = require('node:fs/promises');
const { dirname, join } = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const RULE_FILES = {
  // Android 12 and later. With no <device-transfer> section, everything moves to a new phone.
  'xml/data_extraction_rules.xml': [
    '<data-extraction-rules>',
    '  <cloud-backup>',
    ...DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`),
    '  </cloud-backup>',
    '</data-extraction-rules>',
  ],
  // Android 9 to 11.
  'xml-v28/full_backup_content.xml': [
    '<full-backup-content>',
    ...DOMAINS.map((domain) => `  <include domain="${domain}" path="." requireFlags="deviceToDeviceTransfer" />`),
    '</full-backup-content>',
  ],
  // Android 8 ignores requireFlags and would upload every included file.
  'xml/full_backup_content.xml': [
    '<full-backup-content>',
    ...DOMAINS.map((domain) => `  <exclude domain="${domain}" path="." />`),
    '</full-backup-content>',
  ],
};

async function writeRuleFiles(config) {
  for (const [resourcePath, lines] of Object.entries(RULE_FILES)) {
    const path = join(config.modRequest.platformProjectRoot, 'app/src/main/res', resourcePath);
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, `${lines.join('\n')}\n`);
  }
  return config;
}

function referenceRuleFiles(config) {
  Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults).$, {
    'android:dataExtractionRules': '@xml/data_extraction_rules',
    'android:fullBackupContent': '@xml/full_backup_content',
  });
  return config;
}

/** Keeps app data out of Android's cloud backup. `allowBackup="false"` would also stop device-to-device transfer. */
module.exports = function withBackupRules(config) {
  return withAndroidManifest(withDangerousMod(config, ['android', writeRuleFiles]), referenceRuleFiles);
};
