export interface PickedDocument {
  sizeBytes: number;
  /** Reads the document as UTF-8. */
  readText(): Promise<string>;
}

export interface DocumentPicker {
  /** Resolves with null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
