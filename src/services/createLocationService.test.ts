import { waitFor } from '@testing-library/react-native';
import { createTestServices } from '../../dev/testing/createTestServices';
import { BRUSSELS, MAKKAH, PARIS } from '../../dev/testing/places';
import { getMethod } from '../domain/prayer/prayerSettings';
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

it.each([
  [null, 'umm_al_qura'],
  ['france_uoif', 'france_uoif'],
])(
  'with the chosen method %s, a move to Makkah gives %s',
  async (chosenMethod, expected) => {
    const { location, store } = await launchLocationService();
    store.setState({ place: PARIS, chosenMethod });

    location.selectPlace(MAKKAH);

    expect(getMethod(store.getState())).toBe(expected);
  },
);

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
