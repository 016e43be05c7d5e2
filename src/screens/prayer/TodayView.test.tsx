import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../dev/testing/formActions';
import {
  BRUSSELS,
  createSettingsAt,
  MAKKAH,
  PARIS,
  TROMSO,
} from '../../../dev/testing/places';
import { renderPrayerScreen } from '../../../dev/testing/renderPrayerApp';

afterEach(() => jest.useRealTimers());

it('marks and explains an estimated time', async () => {
  await renderPrayerScreen({
    now: '2027-06-21T12:00+02:00',
    settings: { place: BRUSSELS },
  });

  expect(
    await screen.findByLabelText('Fajr, 04:25, Heure estimée'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/un septième de la nuit/)).toBeOnTheScreen();
});

it('shows a time that does not exist as unavailable', async () => {
  await renderPrayerScreen({
    now: '2027-06-21T12:00+02:00',
    settings: { place: TROMSO },
  });

  expect(
    await screen.findByLabelText('Maghrib, Indisponible'),
  ).toBeOnTheScreen();
});

it('labels a pending Isha as yesterday’s, above today’s times', async () => {
  await renderPrayerScreen({
    now: '2027-07-18T00:10+02:00',
    settings: { place: BRUSSELS },
  });

  expect(await screen.findByText(/Isha d’hier/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Fajr, 02:01')).toBeOnTheScreen();
});

it('explains a jump of Fajr on the days around it', async () => {
  await renderPrayerScreen({
    now: '2027-05-24T12:00+02:00',
    settings: { place: BRUSSELS },
  });

  expect(
    await screen.findByText(/Fajr passe de 0[12]:\d\d à 04:3\d/),
  ).toBeOnTheScreen();
});

it('removes the jump with a continuous rule', async () => {
  await renderPrayerScreen({
    now: '2027-05-24T12:00+02:00',
    settings: { place: BRUSSELS },
  });

  await pressButton('Choisir une règle sans saut');
  await pressControl('radio', /Selon l’angle/);

  expect(screen.queryByText(/Fajr passe de/)).not.toBeOnTheScreen();
});

it('says that distant settings do not apply', async () => {
  await renderPrayerScreen({
    settings: {
      ...createSettingsAt(PARIS, { method: 'isna' }),
      place: MAKKAH,
    },
  });

  expect(
    await screen.findByText(/^Loin de Paris.*Umm al-Qura/),
  ).toBeOnTheScreen();
});

it('stops mentioning distant settings once the user has understood', async () => {
  await renderPrayerScreen({
    settings: { ...createSettingsAt(PARIS, { method: 'isna' }), place: MAKKAH },
  });

  await pressButton('Compris');

  expect(screen.queryByText(/^Loin de Paris/)).not.toBeOnTheScreen();
});

it('says that the position could not be updated', async () => {
  await renderPrayerScreen({
    settings: { place: PARIS, locationSource: 'gps' },
    deviceState: { position: null },
  });

  expect(
    await screen.findByText(/pas pu être mise à jour.*de Paris/),
  ).toBeOnTheScreen();
});

it('says that Isha falls after midnight', async () => {
  await renderPrayerScreen({
    now: '2027-06-21T12:00+02:00',
    settings: createSettingsAt(PARIS, { method: 'isna' }),
  });

  expect(await screen.findByText('Après minuit')).toBeOnTheScreen();
});
