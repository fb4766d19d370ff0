import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { AndroidConfig, type ConfigPlugin, withAndroidManifest, withDangerousMod } from 'expo/config-plugins';

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

/** From Android 12, `allowBackup: false` stops cloud backup but not transfer to a new phone. */
const DATA_EXTRACTION_RULES = `<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

/**
 * `blockedPermissions` would remove INTERNET from development builds too, which need it to reach Metro.
 * The meta-data entry, from expo-camera, makes Play services download a scanner that the app never opens.
 */
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
  <application>
    <meta-data android:name="com.google.mlkit.vision.DEPENDENCIES" tools:node="remove" />
  </application>
</manifest>
`;

async function writeSourceFile(filePath: string, contents: string): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, contents);
}

/** Disables backup and device transfer, and removes the INTERNET permission from release builds. */
const withAndroidPrivacy: ConfigPlugin = (config) => {
  const configWithFiles = withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src');
      await writeSourceFile(
        `${sourceDirectory}/main/res/xml/data_extraction_rules.xml`,
        DATA_EXTRACTION_RULES,
      );
      await writeSourceFile(`${sourceDirectory}/release/AndroidManifest.xml`, RELEASE_MANIFEST);
      return modConfig;
    },
  ]);
  return withAndroidManifest(configWithFiles, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
};

export default withAndroidPrivacy;
