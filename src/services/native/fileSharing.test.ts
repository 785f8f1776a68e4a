import { exists, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { DownloadError } from '../FileSharing';
import { nativeFileSharing } from './fileSharing';

const mockFetch = jest.fn();

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({
  config: () => ({ fetch: mockFetch }),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const REPORT = {
  url: 'https://api.example.com/reports/1/file',
  accessToken: 'token',
  fileName: 'report.csv',
  mimeType: 'text/csv',
};

function respondWithStatus(status: number) {
  mockFetch.mockResolvedValue({ info: () => ({ status }) });
}

beforeEach(() => jest.clearAllMocks());

test('downloads with the access token', async () => {
  respondWithStatus(200);

  await nativeFileSharing.shareRemoteFile(REPORT);

  expect(mockFetch).toHaveBeenCalledWith('GET', REPORT.url, {
    Authorization: 'Bearer token',
  });
});

test('opens the download in the share sheet', async () => {
  respondWithStatus(200);

  await nativeFileSharing.shareRemoteFile(REPORT);

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/shared/report.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});

test('deletes an error response instead of sharing it', async () => {
  respondWithStatus(404);

  await expect(nativeFileSharing.shareRemoteFile(REPORT)).rejects.toEqual(
    new DownloadError(404),
  );

  expect(unlink).toHaveBeenCalledWith('/cache/shared/report.csv');
  expect(Share.open).not.toHaveBeenCalled();
});

test('discards a download that finishes after the shared files were deleted', async () => {
  jest.mocked(exists).mockResolvedValue(true);
  mockFetch.mockImplementation(async () => {
    await nativeFileSharing.deleteSharedFiles();
    return { info: () => ({ status: 200 }) };
  });

  await nativeFileSharing.shareRemoteFile(REPORT);

  expect(unlink).toHaveBeenLastCalledWith('/cache/shared/report.csv');
  expect(Share.open).not.toHaveBeenCalled();
});

test('writes a text file as UTF-8', async () => {
  await nativeFileSharing.shareTextFile({
    text: '{}',
    fileName: 'data.json',
    mimeType: 'application/json',
  });

  expect(writeFile).toHaveBeenCalledWith(
    '/cache/shared/data.json',
    '{}',
    'utf8',
  );
});

test('deletes the directory of downloads and exports', async () => {
  jest.mocked(exists).mockResolvedValue(true);

  await nativeFileSharing.deleteSharedFiles();

  expect(unlink).toHaveBeenCalledWith('/cache/shared');
});

test('deletes nothing if no file was shared', async () => {
  jest.mocked(exists).mockResolvedValue(false);

  await nativeFileSharing.deleteSharedFiles();

  expect(unlink).not.toHaveBeenCalled();
});
