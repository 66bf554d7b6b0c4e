import { join } from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withDangerousMod,
} from 'expo/config-plugins';

const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];

const NETWORK_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
];

/** Lets Android development builds reach Metro. A build type's manifest overrides the main one, which blocks the network. */
const withDebugNetworkAccess: ConfigPlugin = config =>
  withDangerousMod(config, [
    'android',
    async mod => {
      for (const buildType of DEBUG_BUILD_TYPES) {
        const path = join(
          mod.modRequest.platformProjectRoot,
          'app/src',
          buildType,
          'AndroidManifest.xml',
        );
        const document =
          await AndroidConfig.Manifest.readAndroidManifestAsync(path);
        const otherPermissions = (
          document.manifest['uses-permission'] ?? []
        ).filter(
          permission =>
            !NETWORK_PERMISSIONS.includes(permission.$['android:name']),
        );
        document.manifest['uses-permission'] = [
          ...otherPermissions,
          ...NETWORK_PERMISSIONS.map(name => ({
            $: { 'android:name': name, 'tools:node': 'replace' },
          })),
        ];
        await AndroidConfig.Manifest.writeAndroidManifestAsync(path, document);
      }
      return mod;
    },
  ]);

export default withDebugNetworkAccess;
