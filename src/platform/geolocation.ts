export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface Geolocation {
  /** Shows the system prompt if the system still allows one. Resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  /**
   * Call only after `requestPermission` has resolved to true once. Never shows a prompt.
   * Resolves to `denied` if the permission was revoked, and to `unavailable` if there is no fix.
   */
  getCurrentPosition(): Promise<Coordinates | 'denied' | 'unavailable'>;
}
