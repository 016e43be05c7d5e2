export interface DeviceInfo {
  platform: 'ios' | 'android';
  appVersion: string;
  buildNumber: string;
}
