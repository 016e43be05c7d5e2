import { createStore, type StoreApi } from 'zustand';
import { createGpsPlace, hasMovedAway } from '../domain/location/gpsPlace';
import type { Place } from '../domain/location/place';
import type { LocationPermission } from '../domain/prayer/prayerSettings';
import { getDeviceTimeZone } from '../domain/time/timeZone';
import type { Coordinates, LocationFailure } from '../platform/geolocation';
import {
  setPlace,
  type PrayerSettingsStore,
} from '../store/prayerSettingsStore';
import type { CoreServices } from './createCoreServices';

export type LocateResult = 'located' | LocationFailure;

export interface LocationService {
  /** Why the latest reading of the position failed; null after a success or a choice of place. */
  store: StoreApi<{ failure: LocationFailure | null }>;
  /** Switches to the GPS position. Shows the system prompt unless it was refused before. */
  locate(): Promise<LocateResult>;
  selectPlace(place: Place): void;
}

export function createLocationService(
  { adapters: { deviceInfo, geolocation }, lifecycle }: CoreServices,
  store: PrayerSettingsStore,
): LocationService {
  const failureStore: LocationService['store'] = createStore(() => ({
    failure: null,
  }));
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
    if (typeof position === 'string') {
      failureStore.setState({ failure: position });
      return position;
    }
    failureStore.setState({ failure: null });
    setPermission('granted');
    const timeZone = getDeviceTimeZone();
    if (isCurrentPlace(position, timeZone)) return 'located';
    const place = await createGpsPlace(position, timeZone);
    // A fix can take many seconds, and must not replace a city that was chosen meanwhile.
    if (selectionCount === initialSelectionCount) {
      setPlace(store, place, 'gps');
    }
    return 'located';
  }

  lifecycle.addRefreshTask(async (trigger) => {
    const isForeground = trigger === 'launch' || trigger === 'resume';
    if (isForeground && store.getState().locationSource === 'gps')
      await updatePlace(selectionCount);
  });

  return {
    store: failureStore,
    async locate() {
      const initialSelectionCount = selectionCount;
      // Android would prompt again after a refusal. iOS never does, and a refusal that version 1.0
      // stored there may only mean that Location Services were off.
      const canRequest =
        store.getState().locationPermission !== 'denied' ||
        deviceInfo.platform === 'ios';
      // Without a request, the position is still read, in case the system settings now allow it.
      const permission = canRequest
        ? await geolocation.requestPermission()
        : 'granted';
      if (permission === 'denied') setPermission('denied');
      if (permission !== 'granted') return permission;
      return updatePlace(initialSelectionCount);
    },
    selectPlace(place) {
      selectionCount += 1;
      failureStore.setState({ failure: null });
      setPlace(store, place, 'postal');
    },
  };
}
