import { waitFor } from '@testing-library/react-native';
import { createTestServices } from '../../dev/testing/createTestServices';
import { BRUSSELS, MAKKAH, PARIS } from '../../dev/testing/places';
import { getPrayerParameters } from '../domain/prayer/prayerSettings';
import { changePlaceSettings } from '../store/prayerSettingsStore';
import { getDeviceTimeZone } from '../domain/time/timeZone';

const DEGREES_PER_KM = 1 / 111.2;

async function launchLocationService(deviceState = {}, adapters = {}) {
  const context = createTestServices({
    deviceState: { position: PARIS, ...deviceState },
    adapters,
  });
  await context.services.waitUntilLoaded();
  return {
    ...context,
    location: context.services.location,
    store: context.services.prayerSettingsStore,
  };
}

function moveNorth(device, distanceKm) {
  device.setState({
    position: {
      ...PARIS,
      latitude: PARIS.latitude + distanceKm * DEGREES_PER_KM,
    },
  });
}

it('names the position after the nearest city, in the device’s zone', async () => {
  const { location, store } = await launchLocationService();

  await location.locate();

  expect(store.getState()).toMatchObject({
    locationSource: 'gps',
    place: {
      placeName: 'Paris',
      latitude: PARIS.latitude,
      timeZone: getDeviceTimeZone(),
    },
  });
});

it('keeps the place within 5 km', async () => {
  const { device, location, store } = await launchLocationService();
  await location.locate();

  moveNorth(device, 4);
  await location.locate();

  expect(store.getState().place.latitude).toBe(PARIS.latitude);
});

it('measures the 5 km from the position last used, not the last one read', async () => {
  const { device, location, store } = await launchLocationService();
  await location.locate();
  moveNorth(device, 4);
  await location.locate();

  moveNorth(device, 8);
  await location.locate();

  expect(store.getState().place.latitude).toBe(
    device.getState().position.latitude,
  );
});

it('never prompts again after a refusal, even after a restart', async () => {
  const firstRun = await launchLocationService({ isLocationGranted: false });
  await firstRun.location.locate();
  await firstRun.store.flush();
  const { device, location } = await launchLocationService(
    { isLocationGranted: false },
    { storage: firstRun.adapters.storage },
  );

  expect(await location.locate()).toBe('denied');
  expect(device.getState().locationPromptCount).toBe(0);
});

it('locates without a prompt once the system settings reverse a refusal', async () => {
  const { device, location } = await launchLocationService({
    isLocationGranted: false,
  });
  await location.locate();

  device.setState({ isLocationGranted: true });

  expect(await location.locate()).toBe('located');
  expect(device.getState().locationPromptCount).toBe(1);
});

it('does not prompt at launch when a one-time permission has ended', async () => {
  const { device, services, store } = await launchLocationService({
    isLocationGranted: false,
  });
  store.setState({
    place: PARIS,
    locationSource: 'gps',
    locationPermission: 'granted',
  });

  const stopServices = services.lifecycle.start();
  await waitFor(() =>
    expect(store.getState().locationPermission).toBe('revoked'),
  );
  stopServices();

  expect(device.getState().locationPromptCount).toBe(0);
});

it('prompts on request when a one-time permission has ended', async () => {
  const { device, location, store } = await launchLocationService();
  store.setState({ locationPermission: 'revoked' });

  await location.locate();

  expect(device.getState().locationPromptCount).toBe(1);
});

it.each([
  ['the permission is revoked', { isLocationGranted: false }],
  ['there is no fix', { position: null }],
])('keeps the last place when %s', async (_, deviceState) => {
  const { device, location, store } = await launchLocationService();
  await location.locate();

  device.setState(deviceState);
  await location.locate();

  expect(store.getState().place.placeName).toBe('Paris');
});

it('does not replace a city that was chosen while the fix was pending', async () => {
  const { location, store } = await launchLocationService();

  const locating = location.locate();
  location.selectPlace(BRUSSELS);
  await locating;

  expect(store.getState()).toMatchObject({
    locationSource: 'postal',
    place: BRUSSELS,
  });
});

it('does not store Location Services being off as a refusal', async () => {
  const { device, location } = await launchLocationService({
    isLocationEnabled: false,
  });
  expect(await location.locate()).toBe('unavailable');

  device.setState({ isLocationEnabled: true });
  await location.locate();

  expect(device.getState().locationPromptCount).toBe(1);
});

it('asks iOS again after a stored refusal, since iOS never prompts twice', async () => {
  const { device, location, store } = await launchLocationService(
    {},
    { deviceInfo: { platform: 'ios', appVersion: '1.0.0', buildNumber: '1' } },
  );
  store.setState({ locationPermission: 'denied' });

  await location.locate();

  expect(device.getState().locationPromptCount).toBe(1);
});

it('reports a failed update until a position is read', async () => {
  const { device, location } = await launchLocationService({ position: null });
  await location.locate();
  expect(location.store.getState().failure).toBe('unavailable');

  device.setState({ position: PARIS });
  await location.locate();

  expect(location.store.getState().failure).toBeNull();
});

describe('the settings made in Paris', () => {
  const changes = {
    method: 'paris_mosque',
    corrections: { fajr: 2 },
    fridayTime: '13:30',
  };

  async function visit(...places) {
    const { location, store } = await launchLocationService();
    location.selectPlace(PARIS);
    changePlaceSettings(store, changes);
    places.forEach(location.selectPlace);
    return getPrayerParameters(store.getState());
  }

  it('give way to the local default in Makkah', async () => {
    expect(await visit(MAKKAH)).toMatchObject({
      method: 'umm_al_qura',
      fridayTime: null,
    });
  });

  it('apply again on return', async () => {
    expect(await visit(MAKKAH, PARIS)).toMatchObject(changes);
  });

  it('apply 30 km away', async () => {
    const suburb = { ...PARIS, latitude: PARIS.latitude + 30 * DEGREES_PER_KM };

    expect(await visit(suburb)).toMatchObject(changes);
  });
});

describe('the recent places', () => {
  it('list each earlier place once, the latest first', async () => {
    const { location, store } = await launchLocationService();

    [PARIS, BRUSSELS, PARIS, MAKKAH].forEach(location.selectPlace);

    expect(store.getState().recentPlaces).toEqual([PARIS, BRUSSELS]);
  });

  it('leave out the positions of a journey', async () => {
    const { device, location, store } = await launchLocationService();
    await location.locate();

    moveNorth(device, 20);
    await location.locate();

    expect(store.getState().recentPlaces).toEqual([]);
  });
});

it('starts without a place when the stored one has an unknown zone', async () => {
  const firstRun = await launchLocationService();
  firstRun.location.selectPlace({ ...PARIS, timeZone: 'Mars/Olympus' });
  await firstRun.store.flush();

  const { store } = await launchLocationService(
    {},
    { storage: firstRun.adapters.storage },
  );

  expect(store.getState().place).toBeNull();
});
