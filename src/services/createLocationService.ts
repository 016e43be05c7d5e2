import { createGpsPlace, hasMovedAway } from '../domain/location/gpsPlace';
import type { Place } from '../domain/location/place';
import { getDeviceTimeZone } from '../domain/time/timeZone';
import type { Coordinates } from '../platform/geolocation';
import type { PrayerSettingsStore } from '../store/prayerSettingsStore';
import type { CoreServices } from './createCoreServices';

export type LocateResult = 'located' | 'denied' | 'unavailable';

export interface LocationService {
  /** Switches to the GPS position. Shows the system prompt only if it was never answered. */
  locate(): Promise<LocateResult>;
  selectPlace(place: Place): void;
}

export function createLocationService(
  { adapters: { geolocation }, lifecycle }: CoreServices,
  store: PrayerSettingsStore,
): LocationService {
  let selectionCount = 0;

  async function readPosition(): Promise<
    Coordinates | 'denied' | 'unavailable'
  > {
    if (
      store.getState().locationPermission === 'undetermined' &&
      !(await geolocation.requestPermission())
    ) {
      store.setState({ locationPermission: 'denied' });
      return 'denied';
    }
    // After a refusal this call shows no prompt, and succeeds if the system settings now allow it.
    const position = await geolocation.getCurrentPosition();
    const locationPermission = position === 'denied' ? 'denied' : 'granted';
    if (locationPermission !== store.getState().locationPermission) {
      store.setState({ locationPermission });
    }
    return position;
  }

  function isCurrentPlace(position: Coordinates, timeZone: string): boolean {
    const { place, locationSource } = store.getState();
    return (
      locationSource === 'gps' &&
      place?.timeZone === timeZone &&
      !hasMovedAway(place, position)
    );
  }

  async function locate(): Promise<LocateResult> {
    const initialSelectionCount = selectionCount;
    const position = await readPosition();
    if (typeof position === 'string') return position;
    const timeZone = getDeviceTimeZone();
    if (isCurrentPlace(position, timeZone)) return 'located';
    const place = await createGpsPlace(position, timeZone);
    // A fix can take many seconds, and must not replace a city that was chosen meanwhile.
    if (selectionCount === initialSelectionCount) {
      store.setState({ place, locationSource: 'gps' });
    }
    return 'located';
  }

  lifecycle.addRefreshTask(async (trigger) => {
    const isForeground = trigger === 'launch' || trigger === 'resume';
    if (isForeground && store.getState().locationSource === 'gps')
      await locate();
  });

  return {
    locate,
    selectPlace(place) {
      selectionCount += 1;
      store.setState({ place, locationSource: 'postal' });
    },
  };
}
