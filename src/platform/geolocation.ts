export interface Coordinates {
  latitude: number;
  longitude: number;
}

export type LocationFailure = 'denied' | 'unavailable';

export interface Geolocation {
  /**
   * Shows the system prompt if the system still allows one. Resolves to `unavailable`, without a
   * prompt, on an iPhone whose Location Services are off.
   */
  requestPermission(): Promise<'granted' | LocationFailure>;
  /** Opens the app's page in the system settings, where a refusal can be reversed. */
  openSettings(): Promise<void>;
  /**
   * Call only after `requestPermission` has resolved once. Never shows a prompt.
   * Resolves to `denied` if the permission is not granted, and to `unavailable` if there is no fix.
   */
  getCurrentPosition(): Promise<Coordinates | LocationFailure>;
}
