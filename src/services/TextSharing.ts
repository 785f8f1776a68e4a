export interface TextSharing {
  /** Writes `text` to the clipboard. */
  copyText(text: string): Promise<void>;
  /** Opens `text` in the system share sheet. Dismissing the sheet is not an error. */
  shareText(text: string): Promise<void>;
}
