import { Linking } from 'react-native';
import type { ErrorReporter } from '../errorReporter';
import type { Links } from '../links';

export function createNativeLinks(errorReporter: ErrorReporter): Links {
  return {
    async open(url) {
      await Linking.openURL(url);
    },

    onOpen(listener) {
      Linking.getInitialURL()
        .then((url) => {
          if (url) listener(url);
        })
        .catch(errorReporter.report);

      const subscription = Linking.addEventListener('url', ({ url }) =>
        listener(url),
      );
      return () => subscription.remove();
    },
  };
}
