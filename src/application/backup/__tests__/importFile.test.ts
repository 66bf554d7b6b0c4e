import exportV1 from '@test/fixtures/export-v1.json';
import { importText, launchUserData } from '@test/launchUserData';

import { MAX_IMPORT_SIZE_MB } from '../readExportFile';

const text = JSON.stringify(exportV1);
const indentedText = JSON.stringify(exportV1, null, '\t');

function reverseKeys(_: string, value: unknown) {
  const isObject =
    typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

function escapeNonAscii(json: string) {
  return json.replace(
    /[^ -~]/g,
    unit => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

async function getImportedState(fileText: string) {
  const app = launchUserData();
  await importText(app, fileText);
  return app.getVisibleState();
}

it.each([
  ['a byte-order mark', `\uFEFF${text}`],
  ['indentation', indentedText],
  ['CRLF line ends', `${indentedText}\n`.replaceAll('\n', '\r\n')],
  ['another key order', JSON.stringify(exportV1, reverseKeys)],
  ['escaped characters', escapeNonAscii(text)],
])('imports the same data from a file saved with %s', async (_, variant) => {
  expect(await getImportedState(variant)).toEqual(await getImportedState(text));
});

it.each([
  ['a file without its last character', text.slice(0, -1), 'damaged'],
  ['the first half of a file', text.slice(0, text.length / 2), 'damaged'],
  ['an empty file', '', 'damaged'],
  ['a CSV file', 'date,minutes\n2027-01-13,20', 'notAnExport'],
  ['an image', '\uFFFDPNG\r\n\0\0', 'notAnExport'],
  ['a JSON array', '[]', 'notAnExport'],
  ['JSON null', 'null', 'notAnExport'],
  [
    "another app's version 1 file",
    '{"schemaVersion":1,"sessions":[]}',
    'notAnExport',
  ],
  [
    "another app's version 7 file",
    '{"schemaVersion":7,"sessions":[]}',
    'notAnExport',
  ],
  [
    'a file whose sessions are not a list',
    JSON.stringify({ ...exportV1, sessions: {} }),
    'damaged',
  ],
  [
    'a newer export',
    JSON.stringify({ ...exportV1, schemaVersion: 2 }),
    'newerVersion',
  ],
  [
    'a newer export with other keys',
    '{"app":"Corrente","schemaVersion":2}',
    'newerVersion',
  ],
  [
    'a file saved as Latin-1',
    Buffer.from(text.replace('🥁', ''), 'latin1').toString(),
    'notUtf8',
  ],
  [
    'a file saved as UTF-16',
    Buffer.from(`\uFEFF${text}`, 'utf16le').toString(),
    'notUtf8',
  ],
])('refuses %s and changes nothing', async (_, fileText, cause) => {
  const app = launchUserData();

  expect(await app.pickText(fileText)).toEqual({ status: 'refused', cause });
  expect(app.storage.writtenKeys).toEqual([]);
});

it.each([
  [0, 'unreadable', 1],
  [1, 'tooLarge', 0],
])(
  'refuses an unreadable file %i bytes over the limit as %s, after %i reads',
  async (excessBytes, cause, readCount) => {
    const app = launchUserData();
    const readText = jest.fn(() => Promise.reject(new Error('No such file')));
    const sizeBytes = MAX_IMPORT_SIZE_MB * 1e6 + excessBytes;
    app.fileTransfer.pickedFile = { name: 'export.json', sizeBytes, readText };

    expect(await app.backup.pickImportFile()).toEqual({
      status: 'refused',
      cause,
    });
    expect(readText).toHaveBeenCalledTimes(readCount);
  },
);

it('reports a cancelled picker', async () => {
  expect(await launchUserData().backup.pickImportFile()).toEqual({
    status: 'cancelled',
  });
});
