import { readFile, unlink } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { nativeFilePicker } from './filePicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  readFile: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  types: { csv: ['text/csv'], plainText: 'text/plain' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

const SOURCE_URI = 'content://documents/1';
const LOCAL_URI = 'file:///cache/1/picked.csv';

async function readPickedFile() {
  return (await nativeFilePicker.pickCsvFile())!.readText();
}

beforeEach(() => {
  jest.clearAllMocks();
  (pick as jest.Mock).mockResolvedValue([
    { uri: SOURCE_URI, name: 'staff.csv', size: 15 },
  ]);
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([
      { status: 'success', sourceUri: SOURCE_URI, localUri: LOCAL_URI },
    ]);
});

test('resolves to null when the user cancels', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await nativeFilePicker.pickCsvFile()).toBeNull();
});

test('reads the local copy as UTF-8', async () => {
  await readPickedFile();

  expect(readFile).toHaveBeenCalledWith(LOCAL_URI, 'utf8');
});

test('deletes the local copy even if reading fails', async () => {
  jest.mocked(readFile).mockRejectedValueOnce(new Error('EIO'));

  await expect(readPickedFile()).rejects.toThrow('EIO');

  expect(unlink).toHaveBeenCalledWith(LOCAL_URI);
});

test('rejects when the document cannot be copied', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([
      { status: 'error', sourceUri: SOURCE_URI, copyError: 'No space' },
    ]);

  await expect(readPickedFile()).rejects.toThrow('No space');
});
