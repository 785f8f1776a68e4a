export interface PickedFile {
  name: string;
  /** Null if the document provider reports no size. */
  sizeInBytes: number | null;
  /** Reads the whole file as UTF-8. */
  readText(): Promise<string>;
}

export interface FilePicker {
  /** Opens the system document picker. Resolves to null if the user cancels. */
  pickCsvFile(): Promise<PickedFile | null>;
}
