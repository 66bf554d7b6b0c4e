import type { FileTransfer } from '@/services/FileTransfer';

/** A download stands in for the share sheet, and a file input for the document picker. */
export const browserFileTransfer: FileTransfer = {
  shareJsonFile: (fileName, text) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(
      new Blob([text], { type: 'application/json' }),
    );
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
    return Promise.resolve();
  },

  pickFile: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file
            ? {
                name: file.name,
                sizeBytes: file.size,
                readText: () => file.text(),
              }
            : null,
        );
      };
      input.click();
    }),

  // The browser keeps no copies.
  deleteCachedFiles: () => {},
};
