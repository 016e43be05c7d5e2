import type { AudioPlayer } from './audioPlayer';
import type { BackgroundTasks } from './backgroundTasks';
import type { Compass } from './compass';
import type { Connectivity } from './connectivity';
import type { DeviceInfo } from './deviceInfo';
import type { ErrorReporter } from './errorReporter';
import type { FilePicker } from './filePicker';
import type { FileSystem } from './fileSystem';
import type { Geolocation } from './geolocation';
import type { KeepAwake } from './keepAwake';
import type { KeyValueStorage } from './keyValueStorage';
import type { Links } from './links';
import type { Notifications } from './notifications';
import type { PdfPrinter } from './pdfPrinter';
import type { SecureRandom } from './secureRandom';
import type { SecureStorage } from './secureStorage';
import type { Sharing } from './sharing';
import type { Pager } from './pager';
import type { WebViewComponent } from './webView';

/** The device capabilities that an entry point hands to `createServices`. */
export interface PlatformAdapters {
  audioPlayer: AudioPlayer;
  backgroundTasks: BackgroundTasks;
  compass: Compass;
  connectivity: Connectivity;
  deviceInfo: DeviceInfo;
  errorReporter: ErrorReporter;
  filePicker: FilePicker;
  fileSystem: FileSystem;
  geolocation: Geolocation;
  keepAwake: KeepAwake;
  links: Links;
  notifications: Notifications;
  Pager: Pager;
  pdfPrinter: PdfPrinter;
  secureRandom: SecureRandom;
  secureStorage: SecureStorage;
  sharing: Sharing;
  storage: KeyValueStorage;
  WebView: WebViewComponent;
}
