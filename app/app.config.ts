import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
} from 'expo/config-plugins';

const APP_ID = process.env.APP_ID ?? 'org.autocrossresults.tracker';
const ORANGE = '#C2410C';
const MARK = './assets/images/mark.png';

// Shared profiles and magic links open straight in the app only from an HTTPS server.
const server = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
const linkHosts = server.startsWith('https://') ? [new URL(server).hostname] : [];

const config: ExpoConfig = {
  name: 'Autocross',
  slug: 'autocross-results-tracker',
  version: '0.2.0',
  scheme: 'autocross',
  icon: './assets/images/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    associatedDomains: linkHosts.length ? linkHosts.map(host => `applinks:${host}`) : undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: MARK, monochromeImage: MARK, backgroundColor: ORANGE },
    // A backup would carry the session token off the phone.
    allowBackup: false,
    // Expo's template and modules ask for these. The app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.ACCESS_WIFI_STATE',
    ],
    intentFilters: linkHosts.map(host => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host }],
    })),
  },
  web: { bundler: 'metro', output: 'single' },
  plugins: [['expo-splash-screen', { image: MARK, imageWidth: 260, backgroundColor: ORANGE }]],
};

// Android caps all of AsyncStorage at 6 MB unless told otherwise, and a long notebook needs more.
function withRoomyStorage(app: ExpoConfig): ExpoConfig {
  return withGradleProperties(app, gradle => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      '200',
    );
    return gradle;
  });
}

// From Android 12, `allowBackup` no longer stops a transfer to a new phone. Only these rules do.
function withoutTransfer(app: ExpoConfig): ExpoConfig {
  const everything = ['root', 'file', 'database', 'sharedpref', 'external']
    .map(domain => `<exclude domain="${domain}" path="." />`)
    .join('');
  const rules = ['cloud-backup', 'device-transfer'].map(way => `<${way}>${everything}</${way}>`);
  const named = withAndroidManifest(app, manifest => {
    const { $ } = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    $['android:dataExtractionRules'] = '@xml/no_transfer';
    return manifest;
  });
  return withDangerousMod(named, [
    'android',
    project => {
      const folder = join(project.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      mkdirSync(folder, { recursive: true });
      const xml = `<data-extraction-rules>${rules.join('')}</data-extraction-rules>\n`;
      writeFileSync(join(folder, 'no_transfer.xml'), xml);
      return project;
    },
  ]);
}

export default withoutTransfer(withRoomyStorage(config));
