import type { PlatformAdapters } from '../../src/platform/PlatformAdapters';
import { createSimulatedAdapters } from '../device/createSimulatedAdapters';
import type { SimulatedDevice } from '../device/createSimulatedDevice';
import { rejectEmptyValues } from '../device/storageLimits';
import { createMemoryFilePicker } from './createMemoryFilePicker';
import { createMemoryFileSystem } from './createMemoryFileSystem';
import { createMemoryAudioPlayer } from './createMemoryAudioPlayer';
import { createMemoryPdfPrinter } from './createMemoryPdfPrinter';
import { createMemoryStorage } from './createMemoryStorage';
import { createMemoryWebView } from './createMemoryWebView';
import { MemoryPager } from './MemoryPager';

export type MemoryAdapters = ReturnType<typeof createMemoryAdapters>;

/** The stand-ins for Jest. Each keeps its own type, so that a test can drive and inspect it. */
export function createMemoryAdapters(device: SimulatedDevice) {
  const errors: unknown[] = [];
  const adapters = {
    ...createSimulatedAdapters(device),
    audioPlayer: createMemoryAudioPlayer(),
    errorReporter: {
      errors,
      report: (error: unknown) => void errors.push(error),
    },
    Pager: MemoryPager,
    filePicker: createMemoryFilePicker(),
    fileSystem: createMemoryFileSystem(),
    pdfPrinter: createMemoryPdfPrinter(),
    secureStorage: rejectEmptyValues(createMemoryStorage()),
    storage: createMemoryStorage(),
    WebView: createMemoryWebView(),
  };
  return adapters satisfies PlatformAdapters;
}
