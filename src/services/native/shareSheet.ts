import Share from 'react-native-share';
import type {ShareSheet} from '../ShareSheet';

export const shareSheet: ShareSheet = {
  async shareText(message) {
    await Share.open({message, failOnCancel: false});
  },

  async shareFile({uri, mimeType, message}) {
    await Share.open({url: uri, type: mimeType, message, failOnCancel: false});
  },
};
