import type { FilePicker, PickedFile } from '../../src/services/FilePicker';
import {
  DownloadError,
  type FileSharing,
} from '../../src/services/FileSharing';
import type { TextSharing } from '../../src/services/TextSharing';

interface FileInput {
  type: string;
  accept: string;
  files: ArrayLike<{ name: string; size: number; text(): Promise<string> }>;
  onchange(): void;
  oncancel(): void;
  click(): void;
}

interface FileGlobals {
  document: {
    createElement(tag: 'a'): { href: string; download: string; click(): void };
    createElement(tag: 'input'): FileInput;
  };
  navigator: { clipboard: { writeText(text: string): Promise<void> } };
}

const page = globalThis as unknown as FileGlobals;

function saveBlob(blob: Blob, fileName: string): void {
  const anchor = page.document.createElement('a');
  anchor.href = URL.createObjectURL(blob);
  anchor.download = fileName;
  anchor.click();
  URL.revokeObjectURL(anchor.href);
}

/** A browser download replaces the share sheet. */
export const previewFileSharing: FileSharing = {
  async shareRemoteFile({ url, accessToken, fileName }) {
    const response = await fetch(url, {
      headers: { Authorization: `Bearer ${accessToken}` },
    });
    if (!response.ok) {
      throw new DownloadError(response.status);
    }
    saveBlob(await response.blob(), fileName);
  },

  async shareTextFile({ text, fileName }) {
    saveBlob(new Blob([text]), fileName);
  },

  // Downloads belong to the browser.
  deleteSharedFiles: async () => undefined,
};

/** The clipboard replaces the share sheet. */
export const previewTextSharing: TextSharing = {
  copyText: text => page.navigator.clipboard.writeText(text),
  shareText: text => page.navigator.clipboard.writeText(text),
};

export const previewFilePicker: FilePicker = {
  pickCsvFile: () =>
    new Promise<PickedFile | null>(resolve => {
      const input = page.document.createElement('input');
      input.type = 'file';
      input.accept = '.csv,.txt';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files[0]!;
        resolve({
          name: file.name,
          sizeInBytes: file.size,
          readText: () => file.text(),
        });
      };
      input.click();
    }),
};
