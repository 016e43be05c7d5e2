import Share from 'react-native-share';
import type { Sharing } from '../sharing';

export function createNativeSharing(): Sharing {
  return {
    async shareText({ title, message, url }) {
      await Share.open({
        title,
        subject: title,
        // Some iOS targets drop the message when the URL is a separate item.
        message: url ? `${message}\n${url}` : message,
        failOnCancel: false,
      });
    },

    // On Android, `path` must be in the cache directory, the only private one that the library's
    // FileProvider exposes, and the promise resolves before the chosen app has read the file.
    async shareFile({ title, path, mimeType }) {
      await Share.open({
        title,
        subject: title,
        url: `file://${encodeURI(path)}`,
        type: mimeType,
        failOnCancel: false,
      });
    },
  };
}
