import {CachesDirectoryPath, moveFile} from '@dr.pogodin/react-native-fs';
import {captureRef} from 'react-native-view-shot';
import type {ViewCapture} from '../ViewCapture';

export const viewCapture: ViewCapture = {
  async captureView(viewRef) {
    const temporaryUri = await captureRef(viewRef, {format: 'png'});
    // The capture can be in the external cache, which the share sheet's FileProvider does not serve.
    const path = `${CachesDirectoryPath}/wristpoint-${Date.now()}.png`;
    await moveFile(temporaryUri, path);
    return `file://${path}`;
  },
};
