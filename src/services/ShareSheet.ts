export interface SharedFile {
  uri: string;
  mimeType: string;
  /** Text that accompanies the file. */
  message?: string;
}

/** The system share sheet. Dismissing it is not an error. */
export interface ShareSheet {
  shareText(message: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}
