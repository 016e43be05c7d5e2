import { screen } from '@testing-library/react-native';
import { createCalendarEvent } from '../../../dev/testing/factories/calendar';
import { pressButton, pressControl } from '../../../dev/testing/formActions';
import { PARIS } from '../../../dev/testing/places';
import { renderPrayerApp } from '../../../dev/testing/renderPrayerApp';

const EVENTS = [
  createCalendarEvent('Ramadan', 9, 1, 30),
  createCalendarEvent('Aïd al-Fitr', 10, 1),
];

function renderCalendar(options = {}) {
  return renderPrayerApp(
    { place: PARIS },
    {
      screen: 'Calendar',
      handlers: { 'GET /calendar-events': { items: EVENTS } },
      ...options,
    },
  );
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T12:00Z') }));
afterEach(() => jest.useRealTimers());

it('opens on the current month, with both dates for today', async () => {
  await renderCalendar();

  expect(
    await screen.findByRole('radio', { checked: true }),
  ).toHaveAccessibleName(
    'Dimanche 10 janvier 2027, 1 Chaabane 1448, aujourd’hui',
  );
  expect(screen.getByText('Rajab – Chaabane 1448')).toBeOnTheScreen();
});

it('lists the upcoming events as forecasts', async () => {
  await renderCalendar();

  expect(
    await screen.findByText('1 Ramadan · dans 29 jours'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/Ces dates sont des prévisions/)).toBeOnTheScreen();
});

it('marks each day of an event', async () => {
  await renderCalendar();

  await pressButton('Mois suivant');

  expect(
    await screen.findAllByLabelText(/février 2027, .*, Ramadan$/),
  ).toHaveLength(21);
});

it('writes the first of the month as an ordinal', async () => {
  await renderCalendar();

  expect(
    await screen.findByLabelText(/^Vendredi 1er janvier 2027/),
  ).toBeOnTheScreen();
});

it('says when a selected day has no event', async () => {
  await renderCalendar();

  await pressControl('radio', /^Lundi 11 janvier/);

  expect(
    await screen.findByText('Aucun événement ce jour-là.'),
  ).toBeOnTheScreen();
});

it('returns to the current month', async () => {
  await renderCalendar();
  await pressButton('Mois précédent');

  await pressButton('Revenir à aujourd’hui');

  expect(
    screen.getByRole('heading', { name: 'Janvier 2027' }),
  ).toBeOnTheScreen();
});

it('moves the events with the Hijri offset', async () => {
  await renderCalendar();

  await pressButton('Régler la date hégirienne');
  await pressButton(/^Augmenter/);

  expect(
    await screen.findByText('1 Ramadan · dans 28 jours', {
      includeHiddenElements: true,
    }),
  ).toBeOnTheScreen();
});

it('opens an event’s detail', async () => {
  await renderCalendar();

  await pressButton(/Aïd al-Fitr/);

  expect(
    await screen.findByText('Prévu le mercredi 10 mars 2027'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Description de Aïd al-Fitr.')).toBeOnTheScreen();
});

it('says that a deleted event is no longer available', async () => {
  await renderCalendar({
    screen: 'CalendarEvent',
    params: { id: 'deleted', hijriYear: 1448 },
  });

  expect(
    await screen.findByText('Cet événement n’est plus disponible'),
  ).toBeOnTheScreen();
});

it('shows the grid when the events were never fetched', async () => {
  await renderCalendar({ deviceState: { isOnline: false } });

  expect(
    await screen.findByRole('heading', { name: 'Hors ligne' }),
  ).toBeOnTheScreen();
  expect(screen.getAllByRole('radio')).toHaveLength(31);
});

it('stores the user’s own offset', async () => {
  const { services } = await renderCalendar();

  await pressButton('Régler la date hégirienne');
  await pressButton('Diminuer\u00a0: Décalage');

  expect(services.prayerSettingsStore.getState().hijriOffsetDays).toBe(-1);
});
