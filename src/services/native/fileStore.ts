import {CachesDirectoryPath, writeFile} from '@dr.pogodin/react-native-fs';
import type {FileStore} from '../FileStore';

export const fileStore: FileStore = {
  async writeCacheFile(fileName, text) {
    const path = `${CachesDirectoryPath}/${fileName}`;
    await writeFile(path, text);
    return `file://${path}`;
  },
};
