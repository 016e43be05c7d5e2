import type { SimulatedDevice } from '../device/createSimulatedDevice';

/** The localStorage key of the simulated device's state, which survives a reload. */
export const DEVICE_STATE_KEY = 'device';

/** While a request carries this cookie, the preview's proxy drops it. */
export const OFFLINE_COOKIE = 'offline';

/** The app's page sends this to the page around it once `window.preview` is set. */
export const READY_EVENT = 'previewready';

export const API_PREFIX = '/api';

/** The preview's server answers a PUT of HTML to this path with a PDF. */
export const PRINT_PATH = '/print';

declare global {
  interface Window {
    /** Set by the app's page, for the controls around it and for end-to-end tests. */
    preview: {
      device: SimulatedDevice;
      emitFakePush(): Promise<void>;
      pressBack(): void;
      /** Every value of the key-value storage, as one text. */
      readStorage(): Promise<string>;
    };
  }
}
