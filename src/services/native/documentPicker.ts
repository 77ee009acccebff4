import {
  CachesDirectoryPath,
  copyFile,
  readFile,
  stat,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import type {DocumentPicker, PickedDocument} from '../DocumentPicker';

const LOCAL_COPY_PATH = `${CachesDirectoryPath}/picked-document`;

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    try {
      // No MIME type filter: mail and chat apps store JSON as application/octet-stream.
      const [{uri, size}] = await pick();
      return size === null
        ? await copyDocument(uri)
        : {sizeBytes: size, readText: () => readFile(uri)};
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};

/** A cloud provider can omit the size. A local copy measures it without loading the content. */
async function copyDocument(uri: string): Promise<PickedDocument> {
  await copyFile(uri, LOCAL_COPY_PATH);
  const {size} = await stat(LOCAL_COPY_PATH);
  return {sizeBytes: size, readText: () => readFile(LOCAL_COPY_PATH)};
}
