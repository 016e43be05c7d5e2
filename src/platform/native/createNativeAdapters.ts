import type { PlatformAdapters } from '../PlatformAdapters';
import { createNativeAudioPlayer } from './audioPlayer';
import { createNativeBackgroundTasks } from './backgroundTasks';
import { createNativeCompass } from './compass';
import { createNativeConnectivity } from './connectivity';
import { createNativeDeviceInfo } from './deviceInfo';
import { createNativeErrorReporter } from './errorReporter';
import { createNativeFilePicker } from './filePicker';
import { createNativeFileSystem } from './fileSystem';
import { createNativeGeolocation } from './geolocation';
import { createNativeKeepAwake } from './keepAwake';
import { createNativeKeyValueStorage } from './keyValueStorage';
import { createNativeLinks } from './links';
import { NativeWebView } from './NativeWebView';
import { createNativeNotifications } from './notifications';
import { createNativePdfPrinter } from './pdfPrinter';
import { createNativeSecureRandom } from './secureRandom';
import { createNativeSecureStorage } from './secureStorage';
import { createNativeSharing } from './sharing';
import { NativePager } from './NativePager';

/**
 * Call once, while the bundle loads: this registers the handlers that Android
 * invokes when it starts the app without an activity.
 */
export function createNativeAdapters(options: {
  sentryDsn: string | undefined;
}): PlatformAdapters {
  const errorReporter = createNativeErrorReporter(options.sentryDsn);
  const storage = createNativeKeyValueStorage();

  return {
    audioPlayer: createNativeAudioPlayer(),
    backgroundTasks: createNativeBackgroundTasks(errorReporter),
    compass: createNativeCompass(errorReporter),
    connectivity: createNativeConnectivity(),
    deviceInfo: createNativeDeviceInfo(),
    errorReporter,
    filePicker: createNativeFilePicker(),
    fileSystem: createNativeFileSystem(),
    geolocation: createNativeGeolocation(),
    keepAwake: createNativeKeepAwake(),
    links: createNativeLinks(errorReporter),
    notifications: createNativeNotifications(storage, errorReporter),
    Pager: NativePager,
    pdfPrinter: createNativePdfPrinter(),
    secureRandom: createNativeSecureRandom(),
    secureStorage: createNativeSecureStorage(),
    sharing: createNativeSharing(),
    storage,
    WebView: NativeWebView,
  };
}
