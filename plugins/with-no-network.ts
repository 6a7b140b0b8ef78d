import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { type ConfigPlugin, withDangerousMod, withEntitlementsPlist } from 'expo/config-plugins';

/** A build type's manifest overrides the main one and every library's. Debug builds keep INTERNET for Metro. */
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

const withoutInternetInRelease: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const releaseDirectory = join(modConfig.modRequest.platformProjectRoot, 'app/src/release');
      await mkdir(releaseDirectory, { recursive: true });
      await writeFile(join(releaseDirectory, 'AndroidManifest.xml'), RELEASE_MANIFEST);
      return modConfig;
    },
  ]);

/** expo-notifications and expo-widgets both add this entitlement, which local notifications do not need. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

/** Mods run in reverse order, so app.json must list this plugin before those whose changes it removes. */
const withNoNetwork: ConfigPlugin = (config) => withoutPushEntitlement(withoutInternetInRelease(config));

export default withNoNetwork;
