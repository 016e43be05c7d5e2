import { screen } from '@testing-library/react-native';
import { fillFields, pressButton } from '../../../dev/testing/formActions';
import { PARIS } from '../../../dev/testing/places';
import { renderPrayerApp } from '../../../dev/testing/renderPrayerApp';

const BOARD = {
  Fajr: '6h48',
  Dhuhr: '1259',
  Asr: '14:57',
  Maghrib: '17 h 19',
  Isha: '18.57',
};
const OFFER = /Votre mosquée affiche d’autres heures/;

async function renderPrayerTimes(now = '2027-01-11T10:00+01:00') {
  jest.useFakeTimers({ now: new Date(now) });
  const { services } = await renderPrayerApp(
    { place: PARIS },
    { screen: 'PrayerTimes' },
  );
  return services.prayerSettingsStore;
}

async function fillForm(texts, now) {
  const store = await renderPrayerTimes(now);
  await pressButton(OFFER);
  await fillFields(texts);
  return store;
}

afterEach(() => jest.useRealTimers());

it('names the recognized method, with other dates to check', async () => {
  await fillForm(BOARD);

  expect(screen.getByText('Grande Mosquée de Paris')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^15 juin, Fajr 03:3\d/)).toBeOnTheScreen();
});

it('shows the mosque’s times once they are used', async () => {
  await fillForm(BOARD);

  await pressButton('Utiliser ces horaires');

  expect(await screen.findByLabelText('Fajr, 06:48')).toBeOnTheScreen();
  expect(screen.queryByText(OFFER)).not.toBeOnTheScreen();
});

it('stores the Friday time alone', async () => {
  await fillForm({ 'Prière du vendredi': '13h30' }, '2027-01-15T10:00+01:00');

  await pressButton('Utiliser ces horaires');

  expect(await screen.findByText('Vendredi à 13:30')).toBeOnTheScreen();
});

it.each([
  [{ Dhuhr: '1330' }, /^Dhuhr semble en retard de \d\d\smin.*iqama/],
  [{ Maghrib: '1619' }, /^Maghrib semble en avance/],
  [{ Asr: '1475' }, /^Asr\s: cette heure est illisible/],
  [{ Isha: '' }, /^Isha\s: indiquez son heure/],
  [{ 'Prière du vendredi': '330' }, /entre 11 h et 16 h 30/],
])('stores nothing and names the fault of %j', async (texts, expected) => {
  const store = await fillForm({ ...BOARD, ...texts });

  await pressButton('Utiliser ces horaires');

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
  expect(store.getState().placeSettings).toEqual([]);
});

it('asks before discarding typed times', async () => {
  await fillForm({ Fajr: '648' });

  await pressButton('Retour');

  expect(await screen.findByText(/Abandonner ces heures/)).toBeOnTheScreen();
});

it('stops offering itself once dismissed', async () => {
  await renderPrayerTimes();

  await pressButton('Ne plus proposer');

  expect(screen.queryByText(OFFER)).not.toBeOnTheScreen();
});
