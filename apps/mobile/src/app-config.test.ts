import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { DARK_COLORS, LIGHT_COLORS } from '@potluck/theme/tokens';
import { expect, onTestFinished, test, vi } from 'vitest';

const projectUrl = new URL('..', import.meta.url);
const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
const config = JSON.parse(
  execFileSync(process.execPath, [expoCliPath, 'config', '--type', 'introspect', '--json'], {
    cwd: projectUrl,
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_SERVER_URL: 'https://potluck.example',
      APPLICATION_ID: 'example.potluck',
    },
  }),
);
const { android, ios } = config._internal.modResults;

test("the version is the changelog's latest release", () => {
  const changelog = readFileSync(new URL('../../CHANGELOG.md', projectUrl), 'utf8');
  expect(config.version).toBe(changelog.match(/^## (\d\S*)/m)[1]);
});

test('iOS has a specific usage description for each permission that the app uses, and no other', () => {
  const usageDescriptions = Object.entries(ios.infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  expect(Object.fromEntries(usageDescriptions)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('when you take a photo'),
    NSContactsUsageDescription: expect.stringContaining('Only the people you choose'),
    NSPhotoLibraryAddUsageDescription: expect.stringContaining('when you choose Save'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('only the photos you choose'),
  });
});

test('the Android manifest removes the permissions that plugins add and the app does not use', () => {
  const permissionStates = android.manifest.manifest['uses-permission'].map(({ $: attributes }) => [
    attributes['android:name'].replace('android.permission.', ''),
    attributes['tools:node'] ?? attributes['android:maxSdkVersion'] ?? 'request',
  ]);
  expect(Object.fromEntries(permissionStates)).toEqual({
    INTERNET: 'request',
    READ_CONTACTS: 'request',
    VIBRATE: 'request',
    READ_EXTERNAL_STORAGE: '32',
    WRITE_EXTERNAL_STORAGE: '32',
    READ_MEDIA_VISUAL_USER_SELECTED: 'remove',
    RECORD_AUDIO: 'remove',
    SYSTEM_ALERT_WINDOW: 'remove',
    WRITE_CONTACTS: 'remove',
  });
});

test('identifiers and link domains follow the environment', () => {
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual([
    'example.potluck',
    'example.potluck',
  ]);
  expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual([
    'applinks:potluck.example',
  ]);
  expect(config.android.intentFilters[0].data).toEqual([
    { scheme: 'https', host: 'potluck.example', pathPrefix: '/i/' },
    { scheme: 'https', host: 'potluck.example', pathPrefix: '/j/' },
  ]);
});

test('the images exist and the colours equal the design tokens', () => {
  const imagePaths = JSON.stringify(config).match(/\.\/assets\/[\w-]+\.png/g);
  expect(imagePaths.filter((imagePath) => !existsSync(new URL(imagePath, projectUrl)))).toEqual([]);
  expect(config.primaryColor).toBe(LIGHT_COLORS.accent);
  expect(config.plugins.find(([name]) => name === 'expo-splash-screen')[1]).toMatchObject({
    backgroundColor: LIGHT_COLORS.background,
    dark: { backgroundColor: DARK_COLORS.background },
  });
});

test.each(['', 'http://potluck.example'])(
  'an EAS build refuses the server URL "%s"',
  async (url) => {
    onTestFinished(() => void vi.unstubAllEnvs());
    vi.resetModules().stubEnv('EAS_BUILD', 'true').stubEnv('EXPO_PUBLIC_SERVER_URL', url);
    await expect(import('../app.config')).rejects.toThrow('EXPO_PUBLIC_SERVER_URL');
  },
);
