import { createGpsPlace, hasMovedAway } from '../domain/location/gpsPlace';
import type { Place } from '../domain/location/place';
import type { LocationPermission } from '../domain/prayer/prayerSettings';
import { getDeviceTimeZone } from '../domain/time/timeZone';
import type { Coordinates } from '../platform/geolocation';
import type { PrayerSettingsStore } from '../store/prayerSettingsStore';
import type { CoreServices } from './createCoreServices';

export type LocateResult = 'located' | 'denied' | 'unavailable';

export interface LocationService {
  /** Switches to the GPS position. Shows the system prompt unless it was refused before. */
  locate(): Promise<LocateResult>;
  selectPlace(place: Place): void;
}

export function createLocationService(
  { adapters: { geolocation }, lifecycle }: CoreServices,
  store: PrayerSettingsStore,
): LocationService {
  let selectionCount = 0;

  function setPermission(locationPermission: LocationPermission): void {
    if (locationPermission !== store.getState().locationPermission) {
      store.setState({ locationPermission });
    }
  }

  function isCurrentPlace(position: Coordinates, timeZone: string): boolean {
    const { place, locationSource } = store.getState();
    return (
      locationSource === 'gps' &&
      place?.timeZone === timeZone &&
      !hasMovedAway(place, position)
    );
  }

  /** Never prompts. `initialSelectionCount` is `selectionCount` at the time of the request. */
  async function updatePlace(
    initialSelectionCount: number,
  ): Promise<LocateResult> {
    const position = await geolocation.getCurrentPosition();
    if (
      position === 'denied' &&
      store.getState().locationPermission !== 'denied'
    ) {
      setPermission('revoked');
    }
    if (typeof position === 'string') return position;
    setPermission('granted');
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
      await updatePlace(selectionCount);
  });

  return {
    async locate() {
      const initialSelectionCount = selectionCount;
      // After a refusal, the position is still read, in case the system settings now allow it.
      if (
        store.getState().locationPermission !== 'denied' &&
        !(await geolocation.requestPermission())
      ) {
        setPermission('denied');
        return 'denied';
      }
      return updatePlace(initialSelectionCount);
    },
    selectPlace(place) {
      selectionCount += 1;
      store.setState({ place, locationSource: 'postal' });
    },
  };
}
