import { act, screen } from '@testing-library/react-native';
import { pressButton } from '../../../dev/testing/formActions';
import { MAKKAH, MONTREAL, PARIS } from '../../../dev/testing/places';
import { renderPrayerApp } from '../../../dev/testing/renderPrayerApp';
import { FIRST_READING_TIMEOUT_MS } from '../../hooks/useCompass';

function createReading(magneticHeading, needsCalibration = false) {
  return { magneticHeading, needsCalibration };
}

function renderQibla(place, compassReading = createReading(100)) {
  jest.useFakeTimers({ now: new Date('2027-01-11T10:00Z') });
  return renderPrayerApp(
    { place },
    { screen: 'Qibla', deviceState: { compassReading } },
  );
}

afterEach(() => jest.useRealTimers());

it('gives the bearing and the distance from the stored place', async () => {
  await renderQibla(PARIS);

  expect(
    await screen.findByText(/^119° depuis le nord · La Mecque à 4\s500\skm$/),
  ).toBeOnTheScreen();
});

it('aligns on true north, 13° from magnetic north in Montréal', async () => {
  const { device } = await renderQibla(MONTREAL, createReading(59));
  expect(await screen.findByText('Tournez un peu à droite')).toBeOnTheScreen();

  act(() => device.setState({ compassReading: createReading(72) }));

  expect(screen.getByText('Vous êtes face à la qibla')).toBeOnTheScreen();
});

it('gives no advice while the sensor needs calibrating', async () => {
  await renderQibla(PARIS, createReading(117, true));

  expect(await screen.findByText('Boussole à étalonner')).toBeOnTheScreen();
  expect(screen.queryByText(/face à la qibla/)).not.toBeOnTheScreen();
});

it('shows the bearing alone without a sensor', async () => {
  await renderQibla(PARIS, null);

  await act(() => jest.advanceTimersByTimeAsync(FIRST_READING_TIMEOUT_MS));

  expect(screen.getByText('119° depuis le nord')).toBeOnTheScreen();
  expect(screen.getByText(/n’indique pas le nord/)).toBeOnTheScreen();
});

it('gives no bearing in Makkah', async () => {
  await renderQibla(MAKKAH);

  expect(await screen.findByText('Vous êtes à La Mecque')).toBeOnTheScreen();
});

it('asks for a place first', async () => {
  await renderQibla(null);

  await pressButton('Utiliser ma position');

  expect(await screen.findByText(/depuis le nord/)).toBeOnTheScreen();
});

it('stops the sensor when it closes', async () => {
  jest.useFakeTimers();
  const stopSensor = jest.fn();
  const compass = { subscribe: () => stopSensor };
  await renderPrayerApp(
    { place: PARIS },
    { screen: 'PrayerTimes', adapters: { compass } },
  );
  await pressButton(/^Qibla/);

  await pressButton('Retour');

  expect(stopSensor).toHaveBeenCalledTimes(1);
});
