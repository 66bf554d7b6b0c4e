import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { fileSystemState } from '@test/libraries/fakeExpoFileSystem';

import { createDeviceFileTransfer } from '../createDeviceFileTransfer';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-file-system', () =>
  jest.requireActual<object>('@test/libraries/fakeExpoFileSystem'),
);
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const ANDROID_DOCUMENT_URI = 'content://downloads/document/7';
const IOS_TEMPORARY_COPY_URI = 'file:///tmp/Inbox/history.json';

const { files } = fileSystemState;
const fileTransfer = createDeviceFileTransfer();

/** Picks a file whose size the document provider does not report. */
async function pickFile(platform: 'android' | 'ios', text: string) {
  Platform.OS = platform;
  jest.mocked(getDocumentAsync).mockImplementation(options => {
    const uri =
      platform === 'ios' ? IOS_TEMPORARY_COPY_URI : ANDROID_DOCUMENT_URI;
    files.set(uri, text);
    if (options?.copyToCacheDirectory !== false)
      files.set('file:///cache/DocumentPicker/copy.json', text);
    return Promise.resolve({
      canceled: false,
      assets: [{ uri, name: 'history.json', lastModified: 0 }],
    });
  });
  return (await fileTransfer.pickFile())!;
}

beforeEach(() => {
  jest.resetAllMocks();
  files.clear();
  fileSystemState.directoryUris.clear();
  fileSystemState.isDiskFull = false;
});

test('shares a JSON file that is still readable after the share sheet closes', async () => {
  await fileTransfer.shareJsonFile('history.json', '{}');
  const [uri, options] = jest.mocked(shareAsync).mock.calls[0]!;
  expect([files.get(uri), options?.mimeType]).toEqual([
    '{}',
    'application/json',
  ]);
});

test('keeps only the latest export', async () => {
  await fileTransfer.shareJsonFile('monday.json', '{}');
  await fileTransfer.shareJsonFile('tuesday.json', '{}');
  expect([...files.keys()]).toEqual(['file:///cache/export/tuesday.json']);
});

test('rejects without opening the share sheet if the write fails', async () => {
  fileSystemState.isDiskFull = true;
  await expect(
    fileTransfer.shareJsonFile('history.json', '{}'),
  ).rejects.toThrow('No space');
  expect(shareAsync).not.toHaveBeenCalled();
});

test('resolves to null when the picker is canceled', async () => {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: true, assets: null });
  expect(await fileTransfer.pickFile()).toBeNull();
});

test.each(['android', 'ios'] as const)(
  'reads a picked file without its byte-order mark on %s',
  async platform => {
    const file = await pickFile(platform, '\uFEFF{"note":"Übung"}');
    expect(await file.readText()).toBe('{"note":"Übung"}');
  },
);

test('measures a file whose size the document provider does not report', async () => {
  expect((await pickFile('android', '"ü"')).sizeBytes).toBe(4);
});

test("deleteCachedFiles leaves only the user's own document on Android", async () => {
  await fileTransfer.shareJsonFile('history.json', '{}');
  await pickFile('android', '{}');
  fileTransfer.deleteCachedFiles();
  expect([...files.keys()]).toEqual([ANDROID_DOCUMENT_URI]);
});

test("deleteCachedFiles deletes iOS's copy of a file that was picked before a restart", async () => {
  await pickFile('ios', '{}');
  createDeviceFileTransfer().deleteCachedFiles();
  expect(files.size).toBe(0);
});

test('deleteCachedFiles does not throw when nothing is cached', () => {
  expect(fileTransfer.deleteCachedFiles).not.toThrow();
});
