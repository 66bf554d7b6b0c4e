import {
  parseExportFile,
  type ExportData,
  type ExportFileError,
} from '@/data/exportFile';
import type { FileTransfer } from '@/services/FileTransfer';

export const MAX_IMPORT_SIZE_MB = 200;

const BYTES_PER_MB = 1_000_000;

/** `unreadable`: the picker or the file system failed. `damaged`: cut off, or its structure was changed. */
export type ImportRefusalCause = 'tooLarge' | 'unreadable' | ExportFileError;

export type ImportRefusal = { status: 'refused'; cause: ImportRefusalCause };

type ReadResult =
  | { status: 'cancelled' }
  | ImportRefusal
  | {
      status: 'read';
      fileName: string;
      data: ExportData;
      invalidRecordCount: number;
    };

/** Opens the file picker and validates the chosen file. Never rejects. */
export async function readExportFile(
  fileTransfer: FileTransfer,
): Promise<ReadResult> {
  try {
    const file = await fileTransfer.pickFile();
    if (!file) return { status: 'cancelled' };
    if (file.sizeBytes > MAX_IMPORT_SIZE_MB * BYTES_PER_MB) {
      return { status: 'refused', cause: 'tooLarge' };
    }
    const result = parseExportFile(await file.readText());
    return 'error' in result
      ? { status: 'refused', cause: result.error }
      : { status: 'read', fileName: file.name, ...result };
  } catch {
    return { status: 'refused', cause: 'unreadable' };
  }
}
