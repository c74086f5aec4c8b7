import Share from 'react-native-share';
import type {ShareSheet} from '../ports/ShareSheet';

export function createShareSheet(): ShareSheet {
  return {
    async shareText(text) {
      await Share.open({message: text, failOnCancel: false});
    },
    async shareFile(path, mimeType) {
      await Share.open({url: `file://${encodeURI(path)}`, type: mimeType, failOnCancel: false});
    },
  };
}
