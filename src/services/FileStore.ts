export interface FileStore {
  /** Writes UTF-8 text to the cache directory and resolves with its `file://` URI. */
  writeCacheFile(fileName: string, text: string): Promise<string>;
}
