interface SharedFile {
  fileName: string;
  mimeType: string;
}

export interface RemoteFile extends SharedFile {
  url: string;
  accessToken: string;
}

export interface TextFile extends SharedFile {
  text: string;
}

/** Opens files in the system share sheet. Dismissing the sheet is not an error. */
export interface FileSharing {
  /** Downloads `file.url` first. Rejects with `DownloadError` unless the status is 200. */
  shareRemoteFile(file: RemoteFile): Promise<void>;
  shareTextFile(file: TextFile): Promise<void>;
  /** Deletes the shared files, which must outlive the sheet for the receiving app to read them. */
  deleteSharedFiles(): Promise<void>;
}

export class DownloadError extends Error {
  constructor(readonly status: number) {
    super(`Download failed with HTTP status ${status}`);
    this.name = 'DownloadError';
  }
}
