// Exports the iOS and Android bundles and reads the resolved config, to show what a release holds.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

import { dependencies } from '../package.json';

const UNWANTED = {
  'stand-in': /^\/dev\/|pdfjs-dist|playwright|react-native-web\//,
  'analytics client':
    /analytics|amplitude|appsflyer|bugsnag|datadog|expo-insights|firebase|mixpanel|posthog|@sentry/,
  'update client': /expo-updates(?!-interface)|code-?push|hot-updater/,
};

// Google Play's billing library asks for the two network permissions.
const ALLOWED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
];

const expo = (command: string) =>
  execFileSync(process.execPath, ['dev/expo.js', ...command.split(' ')], {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });

const readJson = (path: string) => JSON.parse(readFileSync(path, 'utf8'));

/** Gradle merges these into the app's manifest, so the resolved config does not show them. */
function permissionsOfLibrary(name: string) {
  const path = `node_modules/${name}/android/src/main/AndroidManifest.xml`;
  const manifest = existsSync(path) ? readFileSync(path, 'utf8') : '';
  return manifest.match(/(?<=<uses-permission[^>]*android:name=")[^"]+/g) ?? [];
}

// The Hermes compiler has no build for Linux on Arm.
expo('export --platform ios --platform android --source-maps --no-bytecode');
const config = JSON.parse(expo('config --type introspect --json'));
const { android, ios } = config._internal.modResults;
const libraries: string[] = [...Object.keys(dependencies), ...config._internal.autolinkedModules];

for (const platform of ['ios', 'android']) {
  const { bundle } = readJson('dist/metadata.json').fileMetadata[platform];
  const modules: string[] = readJson(`dist/${bundle}.map`).sources;

  test(`the ${platform} app sells through the real store`, () => {
    assert.ok(modules.includes('/src/services/phone/storeBilling.ts'));
  });

  for (const [kind, pattern] of Object.entries(UNWANTED)) {
    test(`the ${platform} app holds no ${kind}`, () => {
      const found = [...modules, ...libraries].filter((name) => pattern.test(name));
      assert.deepEqual(found, []);
    });
  }
}

test('Android asks for no permission that the app does not need', () => {
  const declared: { $: Record<string, string> }[] = android.manifest.manifest['uses-permission'];
  const asked = new Set(libraries.flatMap(permissionsOfLibrary));
  for (const { $: permission } of declared) {
    if (permission['tools:node'] === 'remove') asked.delete(permission['android:name']);
    else asked.add(permission['android:name']);
  }
  assert.deepEqual([...asked].sort(), ALLOWED_PERMISSIONS);
});

test('Android makes no cloud backup', () => {
  assert.equal(android.manifest.manifest.application[0].$['android:allowBackup'], 'false');
});

test("Android's storage may grow past the default 6 MB", () => {
  const properties: { key?: string; value?: string }[] = android.gradleProperties;
  assert.ok(Number(properties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB')?.value) > 6);
});

test('updates over the air are off', () => {
  assert.deepEqual(config.updates, { enabled: false });
  assert.equal(ios.expoPlist.EXUpdatesEnabled, false);
});

test('the iOS privacy manifest declares no tracking and no collected data', () => {
  assert.equal(config.ios.privacyManifests.NSPrivacyTracking, false);
  assert.deepEqual(config.ios.privacyManifests.NSPrivacyCollectedDataTypes, []);
});
