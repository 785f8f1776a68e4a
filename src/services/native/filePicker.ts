import { readFile, unlink } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import type { FilePicker, PickedFile } from '../FilePicker';

/** Has no character that a file URI escapes, so that the copy's URI is also its path. */
const LOCAL_COPY_NAME = 'picked.csv';

/** Reads through a local copy, because Android returns a `content://` URI, not a path. */
async function readDocumentText(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: LOCAL_COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying the picked document failed: ${copy.copyError}`);
  }
  try {
    return await readFile(copy.localUri, 'utf8');
  } finally {
    await unlink(copy.localUri);
  }
}

export const nativeFilePicker: FilePicker = {
  async pickCsvFile(): Promise<PickedFile | null> {
    try {
      const [document] = await pick({
        type: [types.csv, types.plainText].flat(),
      });
      return {
        name: document.name ?? LOCAL_COPY_NAME,
        sizeInBytes: document.size,
        readText: () => readDocumentText(document.uri),
      };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
