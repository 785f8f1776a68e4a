import {
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import ReactNativeBlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import {
  DownloadError,
  type FileSharing,
  type RemoteFile,
  type TextFile,
} from '../FileSharing';

/** The cache directory is excluded from backups, and react-native-share's FileProvider serves it. */
const SHARE_DIRECTORY = `${CachesDirectoryPath}/shared`;

/** Lets a download detect that `deleteSharedFiles` ran while it was in progress. */
let deletionCount = 0;

/** Creates the directory if it is missing, since the system can purge it at any time. */
async function prepareFilePath(fileName: string): Promise<string> {
  await mkdir(SHARE_DIRECTORY);
  return `${SHARE_DIRECTORY}/${fileName}`;
}

async function deletePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

async function openShareSheet(path: string, mimeType: string): Promise<void> {
  await Share.open({
    url: `file://${path}`,
    type: mimeType,
    failOnCancel: false,
  });
}

export const nativeFileSharing: FileSharing = {
  async shareRemoteFile({
    url,
    accessToken,
    fileName,
    mimeType,
  }: RemoteFile): Promise<void> {
    const initialDeletionCount = deletionCount;
    const path = await prepareFilePath(fileName);
    const response = await ReactNativeBlobUtil.config({ path }).fetch(
      'GET',
      url,
      {
        Authorization: `Bearer ${accessToken}`,
      },
    );
    if (deletionCount !== initialDeletionCount) {
      // The session that requested the file has ended.
      await deletePath(path);
      return;
    }
    const { status } = response.info();
    if (status !== 200) {
      // react-native-blob-util writes the body to `path` whatever the status.
      await unlink(path);
      throw new DownloadError(status);
    }
    await openShareSheet(path, mimeType);
  },

  async shareTextFile({ text, fileName, mimeType }: TextFile): Promise<void> {
    const path = await prepareFilePath(fileName);
    await writeFile(path, text, 'utf8');
    await openShareSheet(path, mimeType);
  },

  async deleteSharedFiles(): Promise<void> {
    deletionCount += 1;
    await deletePath(SHARE_DIRECTORY);
  },
};
