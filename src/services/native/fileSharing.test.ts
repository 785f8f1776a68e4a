import { unlink, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { DownloadError } from '../FileSharing';
import { nativeFileSharing } from './fileSharing';

const mockFetch = jest.fn();

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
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

it('downloads with the access token', async () => {
  respondWithStatus(200);

  await nativeFileSharing.shareRemoteFile(REPORT);

  expect(mockFetch).toHaveBeenCalledWith('GET', REPORT.url, {
    Authorization: 'Bearer token',
  });
});

it('opens the download in the share sheet', async () => {
  respondWithStatus(200);

  await nativeFileSharing.shareRemoteFile(REPORT);

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/shared/report.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});

it('deletes an error response instead of sharing it', async () => {
  respondWithStatus(404);

  await expect(nativeFileSharing.shareRemoteFile(REPORT)).rejects.toEqual(
    new DownloadError(404),
  );

  expect(unlink).toHaveBeenCalledWith('/cache/shared/report.csv');
  expect(Share.open).not.toHaveBeenCalled();
});

it('writes a text file as UTF-8', async () => {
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
