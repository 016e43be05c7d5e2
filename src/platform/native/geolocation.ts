import { Linking, PermissionsAndroid, Platform } from 'react-native';
import GeolocationService, {
  PositionError,
} from 'react-native-geolocation-service';
import type { Geolocation } from '../geolocation';

const POSITION_TIMEOUT_MS = 15_000;
const MAX_POSITION_AGE_MS = 5 * 60_000;

export function createNativeGeolocation(): Geolocation {
  return {
    async requestPermission() {
      const result =
        Platform.OS === 'ios'
          ? await GeolocationService.requestAuthorization('whenInUse')
          : await PermissionsAndroid.request(
              PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION,
            );
      if (result === 'disabled') return 'unavailable';
      return result === 'granted' ? 'granted' : 'denied';
    },

    openSettings: () => Linking.openSettings(),

    getCurrentPosition: () =>
      new Promise((resolve) => {
        GeolocationService.getCurrentPosition(
          ({ coords: { latitude, longitude } }) =>
            resolve({ latitude, longitude }),
          ({ code }) =>
            resolve(
              code === PositionError.PERMISSION_DENIED
                ? 'denied'
                : 'unavailable',
            ),
          {
            accuracy: { android: 'balanced', ios: 'kilometer' },
            timeout: POSITION_TIMEOUT_MS,
            maximumAge: MAX_POSITION_AGE_MS,
            // Android: use the providers that are on, without a dialog that offers to enable more.
            showLocationDialog: false,
            forceRequestLocation: true,
          },
        );
      }),
  };
}
