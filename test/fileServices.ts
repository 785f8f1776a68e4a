import type { FilePicker } from '../src/services/FilePicker';
import type { FileSharing } from '../src/services/FileSharing';
import type { TextSharing } from '../src/services/TextSharing';

export type MockFilePicker = jest.Mocked<FilePicker>;
export type MockFileSharing = jest.Mocked<FileSharing>;
export type MockTextSharing = jest.Mocked<TextSharing>;

/** The user cancels the picker unless a test sets another result. */
export function createMockFilePicker(): MockFilePicker {
  return { pickCsvFile: jest.fn().mockResolvedValue(null) };
}

export function createMockFileSharing(): MockFileSharing {
  return {
    deleteSharedFiles: jest.fn().mockResolvedValue(undefined),
    shareRemoteFile: jest.fn().mockResolvedValue(undefined),
    shareTextFile: jest.fn().mockResolvedValue(undefined),
  };
}

export function createMockTextSharing(): MockTextSharing {
  return {
    copyText: jest.fn().mockResolvedValue(undefined),
    shareText: jest.fn().mockResolvedValue(undefined),
  };
}
