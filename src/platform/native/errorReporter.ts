import { captureException, init } from '@sentry/react-native';
import type { ErrorReporter } from '../errorReporter';
import { scrubErrorEvent } from './scrubErrorEvent';

/** Without `sentryDsn`, Sentry is never started and errors go to the device log. */
export function createNativeErrorReporter(
  sentryDsn: string | undefined,
): ErrorReporter {
  if (!sentryDsn) {
    // eslint-disable-next-line no-console -- the device log is the only remaining destination
    return { report: (error) => console.error(error) };
  }

  init({
    dsn: sentryDsn,
    sendDefaultPii: false,
    beforeSend: scrubErrorEvent,
    // Native crashes bypass beforeSend, so breadcrumbs (URLs, console output) are never recorded.
    maxBreadcrumbs: 0,
    enableAutoBreadcrumbTracking: false,
    enableNetworkBreadcrumbs: false,
    enableAutoSessionTracking: false,
  });

  return { report: (error) => void captureException(error) };
}
