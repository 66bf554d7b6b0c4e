import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import {
  AndroidConfig,
  CodeGenerator,
  type ConfigPlugin,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
} from 'expo/config-plugins';

const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" />
    <exclude domain="file" />
    <exclude domain="sharedpref" />
  </cloud-backup>
  <device-transfer>
    <exclude domain="root" />
    <exclude domain="file" />
    <exclude domain="sharedpref" />
  </device-transfer>
</data-extraction-rules>
`;

// Documents/mmkv is where react-native-mmkv keeps its files. The attribute needs an existing directory.
const EXCLUDE_STORE_SWIFT = `    do {
      var storeDirectory = URL.documentsDirectory.appendingPathComponent("mmkv", isDirectory: true)
      try FileManager.default.createDirectory(at: storeDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try storeDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to exclude Documents/mmkv from backups: %@", error.localizedDescription)
    }`;

const withDataExtractionRulesFile: ConfigPlugin = config =>
  withDangerousMod(config, [
    'android',
    async mod => {
      const directory = join(
        mod.modRequest.platformProjectRoot,
        'app/src/main/res/xml',
      );
      await mkdir(directory, { recursive: true });
      await writeFile(
        join(directory, 'data_extraction_rules.xml'),
        DATA_EXTRACTION_RULES,
      );
      return mod;
    },
  ]);

/** From Android 12, `allowBackup: false` no longer stops device-to-device transfers. These rules do. */
const withDataExtractionRulesAttribute: ConfigPlugin = config =>
  withAndroidManifest(config, mod => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      mod.modResults,
    );
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });

const withStoreExcludedFromIosBackup: ConfigPlugin = config =>
  withAppDelegate(config, mod => {
    // mergeContents throws if the template no longer has the anchor.
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'exclude-store-from-backup',
      src: mod.modResults.contents,
      newSrc: EXCLUDE_STORE_SWIFT,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

/** Keeps the store out of backups, which both platforms make by default. */
const withoutBackup: ConfigPlugin = config =>
  withPlugins(config, [
    withDataExtractionRulesFile,
    withDataExtractionRulesAttribute,
    withStoreExcludedFromIosBackup,
  ]);

export default withoutBackup;
