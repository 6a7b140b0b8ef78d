import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { WIDGET_NAME } from '@/platform/widgets/widget-content';
import { FONT_FAMILIES } from '@/ui/theme/typography';

import { expo as appConfig } from '../app.json';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];
const IOS_NAME = appConfig.name.replaceAll(' ', '');
const XCODE_PROJECT = `ios/${IOS_NAME}.xcodeproj/project.pbxproj`;
const INFO_PLIST = `ios/${IOS_NAME}/Info.plist`;
const ENTITLEMENTS = `ios/${IOS_NAME}/${IOS_NAME}.entitlements`;
const PRIVACY_MANIFEST = `ios/${IOS_NAME}/PrivacyInfo.xcprivacy`;
const WIDGET_TARGET = 'ios/ExpoWidgetsTarget';
const ANDROID_SOURCES = 'android/app/src';
const MAIN_MANIFEST = `${ANDROID_SOURCES}/main/AndroidManifest.xml`;

const EXPECTED_RELEASE_PERMISSIONS = [
  'android.permission.DETECT_SCREEN_CAPTURE',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
];

const { bundleIdentifier } = appConfig.ios;
const projectDirectory = mkdtempSync(join(tmpdir(), 'native-projects-'));

function runTool(args: string[], workingDirectory: string): string {
  const env = { ...process.env, EXPO_OFFLINE: '1', CI: '1' };
  return execFileSync('npx', args, { cwd: workingDirectory, env, encoding: 'utf8', stdio: 'pipe' });
}

function generateProjects(): void {
  PREBUILD_INPUTS.forEach((path) => cpSync(path, join(projectDirectory, path), { recursive: true }));
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'));
  runTool(['expo', 'prebuild', '--no-install'], projectDirectory);
}

/** Removes the whitespace between XML tags, so that a check does not depend on indentation. */
function readProjectFile(path: string): string {
  return readFileSync(resolve(projectDirectory, path), 'utf8').replace(/>\s+</g, '><');
}

function assertContains(path: string, ...expectedTexts: string[]): void {
  const text = readProjectFile(path);
  expectedTexts.forEach((expectedText) => assert(text.includes(expectedText), `${path} lacks ${expectedText}`));
}

/** Returns the Gradle project directory of each Expo module and React Native library that Android links. */
function listAndroidLibraries(): string[] {
  const output = ['resolve', 'react-native-config']
    .map((command) => runTool(['expo-modules-autolinking', command, '--platform', 'android', '--json'], '.'))
    .join('');
  return output.match(/(?<="sourceDir":")[^"]*node_modules[^"]+/g) ?? [];
}

/** Applies the manifest merger's rule for `uses-permission`. `manifestPaths` runs from lowest to highest priority. */
function mergePermissions(manifestPaths: string[]): string[] {
  const permissions = new Set<string>();
  const elements = manifestPaths.flatMap((path) => readProjectFile(path).match(/<uses-permission[^>]+>/g) ?? []);
  for (const element of elements) {
    const name = /android:name="([^"]+)"/.exec(element)?.[1] ?? element;
    if (element.includes('tools:node="remove"')) {
      permissions.delete(name);
    } else {
      permissions.add(name);
    }
  }
  return [...permissions].sort();
}

function listPermissions(buildType: 'debug' | 'release', libraryDirectories: string[]): string[] {
  const libraryManifests = libraryDirectories
    .map((directory) => join(directory, 'src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path));
  return mergePermissions([...libraryManifests, MAIN_MANIFEST, `${ANDROID_SOURCES}/${buildType}/AndroidManifest.xml`]);
}

const IOS_CHECKS = {
  'iOS has the widget target': () =>
    assertContains(XCODE_PROJECT, 'com.apple.product-type.app-extension', `${bundleIdentifier}.widgets`),
  'the iOS widget supports five families': () =>
    assertContains(
      `${WIDGET_TARGET}/${WIDGET_NAME}.swift`,
      '[.systemSmall, .systemMedium, .accessoryCircular, .accessoryRectangular, .accessoryInline]',
    ),
  'the iOS widget handles a missing store': () =>
    assertContains(`${WIDGET_TARGET}/${WIDGET_NAME}.swift`, 'Open the app'),
  'the app and its widget share an app group': () =>
    [
      ENTITLEMENTS,
      INFO_PLIST,
      `${WIDGET_TARGET}/ExpoWidgetsTarget.entitlements`,
      `${WIDGET_TARGET}/Info.plist`,
    ].forEach((path) => assertContains(path, `<string>group.${bundleIdentifier}</string>`)),
  'iOS has the iCloud entitlements': () =>
    assertContains(
      ENTITLEMENTS,
      `ubiquity-container-identifiers</key><array><string>iCloud.${bundleIdentifier}</string>`,
      'icloud-services</key><array><string>CloudDocuments</string>',
      'ubiquity-kvstore-identifier',
    ),
  'iOS has no push entitlement': () => assert.doesNotMatch(readProjectFile(ENTITLEMENTS), /aps-environment/),
  'every iOS target supports iPad': () =>
    assert.deepEqual(
      new Set(readProjectFile(XCODE_PROJECT).match(/(?<=TARGETED_DEVICE_FAMILY = )[^;]+/g)),
      new Set(['"1,2"']),
    ),
  'iPad supports landscape': () =>
    assertContains(INFO_PLIST, 'UISupportedInterfaceOrientations~ipad', 'UIInterfaceOrientationLandscapeLeft'),
  'the privacy manifest declares no tracking or collected data': () =>
    assertContains(PRIVACY_MANIFEST, 'NSPrivacyTracking</key><false/>', 'NSPrivacyCollectedDataTypes</key><array/>'),
};

function createAndroidChecks(libraryDirectories: string[]): Record<string, () => void> {
  return {
    'Android has the widget': () => assertContains(MAIN_MANIFEST, `android:name=".widget.${WIDGET_NAME}"`),
    'the Android widget updates every 30 minutes': () =>
      assertContains(
        `${ANDROID_SOURCES}/main/res/xml/widgetprovider_${WIDGET_NAME.toLowerCase()}.xml`,
        'android:updatePeriodMillis="1800000"',
      ),
    'the Android widget has its fonts': () =>
      [FONT_FAMILIES.serif, FONT_FAMILIES.sansStrong].forEach((family) =>
        assert(
          existsSync(join(projectDirectory, ANDROID_SOURCES, `main/assets/fonts/${family}.ttf`)),
          `${family} is missing`,
        ),
      ),
    'Android does not link expo-widgets, whose WorkManager classes conflict': () =>
      assert.deepEqual(
        libraryDirectories.filter((directory) => directory.includes('/expo-widgets/')),
        [],
      ),
    'Android has the notification icon': () => assertContains(MAIN_MANIFEST, '@drawable/notification_icon'),
    'Android backup is off': () => assertContains(MAIN_MANIFEST, 'android:allowBackup="false"'),
    'the Android release has no network, overlay, storage or media permission': () =>
      assert.deepEqual(listPermissions('release', libraryDirectories), EXPECTED_RELEASE_PERMISSIONS),
    'the Android debug build keeps INTERNET': () =>
      assert.match(listPermissions('debug', libraryDirectories).join(), /android\.permission\.INTERNET/),
  };
}

function runCheck(description: string, check: () => void): void {
  try {
    check();
    console.log(`ok: ${description}`);
  } catch (error) {
    console.error(`FAILED: ${description}\n${String(error)}`);
    process.exitCode = 1;
  }
}

try {
  generateProjects();
  const checks = { ...IOS_CHECKS, ...createAndroidChecks(listAndroidLibraries()) };
  Object.entries(checks).forEach(([description, check]) => runCheck(description, check));
} finally {
  rmSync(projectDirectory, { recursive: true });
}
