import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileTransfer, PickedFile } from '@/services/FileTransfer';

const EXPORT_DIRECTORY_NAME = 'export';
const IMPORT_DIRECTORY_NAME = 'import';

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

/** Emptying the directory first limits the cache to the latest file of each kind. */
function createEmptyCacheDirectory(name: string): Directory {
  deleteCacheDirectory(name);
  const directory = new Directory(Paths.cache, name);
  directory.create();
  return directory;
}

async function shareJsonFile(fileName: string, text: string): Promise<void> {
  // The file outlives the share sheet: on Android the receiving app reads it later.
  const file = new File(
    createEmptyCacheDirectory(EXPORT_DIRECTORY_NAME),
    fileName,
  );
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'application/json' });
}

async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({
    // Mail and cloud apps often label a JSON file as plain text or binary data.
    type: '*/*',
    // The picker would copy a file of any size on the main thread, before it can be refused.
    copyToCacheDirectory: false,
  });
  const asset = assets?.[0];
  if (!asset) return null;

  const file = new File(asset.uri);
  // Android returns the user's own document. iOS returns a temporary copy, which
  // is moved to where deleteCachedFiles finds it.
  if (Platform.OS === 'ios') {
    await file.move(createEmptyCacheDirectory(IMPORT_DIRECTORY_NAME));
  }
  return {
    name: asset.name,
    sizeBytes: asset.size ?? file.size,
    // Android keeps the byte-order mark that Windows editors write.
    readText: async () => (await file.text()).replace(/^\uFEFF/, ''),
  };
}

export function createDeviceFileTransfer(): FileTransfer {
  return {
    shareJsonFile,
    pickFile,
    deleteCachedFiles: () => {
      deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
      deleteCacheDirectory(IMPORT_DIRECTORY_NAME);
    },
  };
}
