import { Platform } from 'react-native';
import { getBuildNumber, getVersion } from 'react-native-device-info';
import type { DeviceInfo } from '../deviceInfo';

export function createNativeDeviceInfo(): DeviceInfo {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    appVersion: getVersion(),
    buildNumber: getBuildNumber(),
  };
}
