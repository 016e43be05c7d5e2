import type { PlatformAdapters } from '../../src/platform/PlatformAdapters';
import { createSimulatedAdapters } from '../device/createSimulatedAdapters';
import type { SimulatedDevice } from '../device/createSimulatedDevice';
import { rejectEmptyValues } from '../device/storageLimits';
import { createBrowserFilePicker } from './createBrowserFilePicker';
import { createBrowserFileSystem } from './createBrowserFileSystem';
import { BrowserWebView } from './BrowserWebView';
import { createBrowserAudioPlayer } from './createBrowserAudioPlayer';
import { createBrowserPdfPrinter } from './createBrowserPdfPrinter';
import { createBrowserStorage } from './createBrowserStorage';
import { BrowserPager } from './BrowserPager';

export async function createPreviewAdapters(
  device: SimulatedDevice,
): Promise<PlatformAdapters> {
  return {
    ...createSimulatedAdapters(device),
    audioPlayer: createBrowserAudioPlayer(),
    errorReporter: { report: (error) => console.error(error) },
    Pager: BrowserPager,
    filePicker: createBrowserFilePicker(),
    fileSystem: await createBrowserFileSystem(),
    pdfPrinter: createBrowserPdfPrinter(),
    secureStorage: rejectEmptyValues(createBrowserStorage('keychain')),
    storage: createBrowserStorage('storage'),
    WebView: BrowserWebView,
  };
}
