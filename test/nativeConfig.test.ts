import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';

import { dependencies } from '../package.json';

type ModResults = {
  android: {
    manifest: AndroidConfig.Manifest.AndroidManifest;
    gradleProperties: { key?: string; value?: string }[];
  };
  ios: { infoPlist: InfoPlist; entitlements: object };
};

function runExpo(args: string[], projectDirectory = '.') {
  return execFileSync(
    process.execPath,
    [resolve('scripts/runExpo.mjs'), ...args],
    {
      cwd: projectDirectory,
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
}

function isRemoved(element: { $: object }) {
  return 'tools:node' in element.$ && element.$['tools:node'] === 'remove';
}

function getName(element: { $: { 'android:name': string } }) {
  return element.$['android:name'];
}

function readLibraryPermissions(packageName: string) {
  const path = `node_modules/${packageName}/android/src/main/AndroidManifest.xml`;
  const xml = existsSync(path) ? readFileSync(path, 'utf8') : '';
  return [...xml.matchAll(/<uses-permission\s+android:name="([^"]+)"/g)].map(
    match => match[1]!,
  );
}

describe('expo config --type introspect', () => {
  const { android, ios }: ModResults = JSON.parse(
    runExpo(['config', '--type', 'introspect', '--json']),
  )._internal.modResults;
  const permissions = android.manifest.manifest['uses-permission']!;
  const blockedPermissions = permissions.filter(isRemoved).map(getName);
  const application = android.manifest.manifest.application![0]!;

  test('Android has only the permissions for playback, notifications and vibration after libraries merge in', () => {
    const declaredPermissions = new Set([
      ...permissions.map(getName),
      ...Object.keys(dependencies).flatMap(readLibraryPermissions),
    ]);

    expect(
      [...declaredPermissions]
        .filter(name => !blockedPermissions.includes(name))
        .sort(),
    ).toEqual([
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.VIBRATE',
    ]);
  });

  test('Android blocks INTERNET, whichever library declares it', () => {
    expect(blockedPermissions).toContain('android.permission.INTERNET');
  });

  test("Android's only service is the media playback service", () => {
    expect(
      application.service!.filter(service => !isRemoved(service)),
    ).toMatchObject([
      {
        $: {
          'android:name':
            'com.swmansion.audioapi.system.CentralizedForegroundService',
          'android:foregroundServiceType': 'mediaPlayback',
        },
      },
    ]);
  });

  test("Android removes expo-notifications' push service", () => {
    expect(application.service!.filter(isRemoved).map(getName)).toContain(
      'expo.modules.notifications.service.ExpoFirebaseMessagingService',
    );
  });

  test("Android's only receiver posts local notifications and does not start at boot", () => {
    expect(
      application.receiver!.filter(receiver => !isRemoved(receiver)),
    ).toMatchObject([
      {
        $: { 'tools:node': 'replace' },
        'intent-filter': [
          {
            action: [
              {
                $: {
                  'android:name':
                    'expo.modules.notifications.NOTIFICATION_EVENT',
                },
              },
            ],
          },
        ],
      },
    ]);
  });

  test('Android makes no backup', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each([
    'android.enableMinifyInReleaseBuilds',
    'android.enableShrinkResourcesInReleaseBuilds',
    'disableAudioapiFFmpeg',
    'disableAudioapiStaticExternalLibs',
  ])('Android sets %s for a small install', key => {
    expect(
      android.gradleProperties.find(property => property.key === key)?.value,
    ).toBe('true');
  });

  test("iOS's only background mode is audio", () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  test('iOS has no push or iCloud entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  test('iOS describes no protected resource except the local network, which release builds strip', () => {
    expect(
      Object.keys(ios.infoPlist).filter(key =>
        key.endsWith('UsageDescription'),
      ),
    ).toEqual(['NSLocalNetworkUsageDescription']);
  });

  test('iOS follows the system theme', () => {
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  test('iOS offers English and German', () => {
    expect(ios.infoPlist.CFBundleLocalizations).toEqual(['en', 'de']);
  });
});

// Introspection skips the plugins that write files.
describe('expo prebuild', () => {
  let projectDirectory: string;
  const readGeneratedFile = (path: string) =>
    readFileSync(join(projectDirectory, path), 'utf8');

  beforeAll(() => {
    projectDirectory = mkdtempSync(join(tmpdir(), 'corrente-prebuild-'));
    for (const path of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
      cpSync(path, join(projectDirectory, path), { recursive: true });
    }
    symlinkSync(
      resolve('node_modules'),
      join(projectDirectory, 'node_modules'),
      'junction',
    );
    runExpo(['prebuild', '--no-install'], projectDirectory);
  });

  afterAll(() => rmSync(projectDirectory, { recursive: true }));

  test.each(['debug', 'debugOptimized'])(
    'the Android %s build can reach Metro',
    buildType => {
      expect(
        readGeneratedFile(`android/app/src/${buildType}/AndroidManifest.xml`),
      ).toContain(
        '<uses-permission android:name="android.permission.INTERNET" tools:node="replace"/>',
      );
    },
  );

  test('Android excludes the store from device transfers', () => {
    expect(
      readGeneratedFile(
        'android/app/src/main/res/xml/data_extraction_rules.xml',
      ),
    ).toMatch(
      /<device-transfer>.*<exclude domain="file" \/>.*<\/device-transfer>/s,
    );
  });

  // The CLI generates no iOS project on Windows.
  if (process.platform !== 'win32') {
    test('iOS excludes the store from backups before JavaScript starts', () => {
      expect(readGeneratedFile('ios/Corrente/AppDelegate.swift')).toMatch(
        /"mmkv".*isExcludedFromBackup = true.*startReactNative/s,
      );
    });
  }
});
