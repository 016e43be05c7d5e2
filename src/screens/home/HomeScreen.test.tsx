import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createCalendarEvent } from '../../../dev/testing/factories/calendar';
import { createNewsHandler } from '../../../dev/testing/factories/news';
import { BRUSSELS, createSettingsAt, PARIS } from '../../../dev/testing/places';
import { renderPrayerApp } from '../../../dev/testing/renderPrayerApp';
import { MINUTE_MS } from '../../domain/time/isoDate';

async function renderHome(now, settings = { place: PARIS }, options = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  jest.mocked(AppState.addEventListener).mockClear();
  const context = await renderPrayerApp(settings, options);
  await advanceClock(1000);
  return context;
}

function advanceClock(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function resumeApp() {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () =>
    [...calls].forEach(([, listener]) => listener('active')),
  );
  await advanceClock(1000);
}

function listHostProps() {
  return screen.root
    .findAll((node) => typeof node.type === 'string')
    .map((node) => node.props);
}

afterEach(() => jest.useRealTimers());

it('invites the user to choose a city, without asking for the location', async () => {
  const { device } = await renderHome('2027-01-10T12:00Z', {});

  expect(
    screen.getByRole('button', { name: 'Choisir ma ville' }),
  ).toBeOnTheScreen();
  expect(device.getState().locationPromptCount).toBe(0);
});

it('shows both dates with the Hijri offset', async () => {
  await renderHome('2027-01-10T12:00Z', { place: PARIS, hijriOffsetDays: -1 });

  expect(screen.getByText('30 Rajab 1448')).toBeOnTheScreen();
  expect(screen.getByText('Dimanche 10 janvier 2027')).toBeOnTheScreen();
});

it('shows the next prayer and its countdown without a network', async () => {
  await renderHome(
    '2027-03-27T23:00+01:00',
    { place: PARIS },
    { deviceState: { isOnline: false } },
  );

  expect(screen.getByText('Fajr 06:24')).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('dans 6 h 24 min');
});

it('explains an estimated time', async () => {
  await renderHome('2027-06-21T22:30+02:00', { place: BRUSSELS });

  expect(screen.getByText('Isha 23:04*')).toBeOnTheScreen();
  expect(screen.getByText(/^\* Heure estimée/)).toBeOnTheScreen();
});

it('renders only the countdown on a tick', async () => {
  await renderHome('2027-01-11T07:01+01:00');
  const propsBeforeTick = new Set(listHostProps());

  await advanceClock(MINUTE_MS);

  const renderedProps = listHostProps().filter(
    (props) => !propsBeforeTick.has(props),
  );
  expect(renderedProps.map((props) => props.children)).toEqual([
    'dans 19\u00a0min',
  ]);
});

it('moves to the following prayer when the countdown ends', async () => {
  await renderHome('2027-01-11T07:20+01:00');

  await advanceClock(MINUTE_MS);

  expect(screen.getByText(/^Dhuhr \d\d:\d\d$/)).toBeOnTheScreen();
});

it('changes the date at the place’s midnight', async () => {
  await renderHome('2027-01-10T23:59+01:00');

  await advanceClock(MINUTE_MS);

  expect(screen.getByText('2 Chaabane 1448')).toBeOnTheScreen();
});

it('catches up when the app resumes days later', async () => {
  await renderHome('2027-01-10T12:00+01:00');

  jest.setSystemTime(new Date('2027-03-27T23:00+01:00'));
  await resumeApp();

  expect(screen.getByText('Fajr 06:24')).toBeOnTheScreen();
});

it.each([
  ['gps', 'Paris'],
  ['postal', 'Bruxelles'],
])(
  'with the %s source, shows %s on resume in Paris',
  async (locationSource, expected) => {
    const { device } = await renderHome('2027-01-10T12:00Z', {
      place: BRUSSELS,
      locationSource,
      locationPermission: 'granted',
    });

    device.setState({ position: PARIS });
    await resumeApp();

    expect(screen.getByRole('button', { name: expected })).toBeOnTheScreen();
  },
);

it('names the sunrise while it is the next limit', async () => {
  await renderHome('2027-01-11T08:00+01:00');

  expect(screen.getByText(/^Lever du soleil à 08:4\d$/)).toBeOnTheScreen();
});

it.each([
  ['13:15', 1],
  ['13:31', 0],
])('on Friday at %s, names the Friday prayer %i times', async (time, count) => {
  await renderHome(
    `2027-01-15T${time}+01:00`,
    createSettingsAt(PARIS, { fridayTime: '13:30' }),
  );

  expect(screen.queryAllByText('Prière du vendredi à 13:30')).toHaveLength(
    count,
  );
});

it.each([
  ['05:00', 'Fin du suhur'],
  ['17:40', 'Rupture du jeûne · Maghrib'],
])('in Ramadan at %s, counts down to "%s"', async (time, label) => {
  await renderHome(`2027-02-15T${time}+01:00`);

  expect(screen.getByText(label)).toBeOnTheScreen();
  expect(screen.getByText('Jour 8 sur 30')).toBeOnTheScreen();
});

it('does not promise a fast on the night of doubt', async () => {
  await renderHome('2027-03-08T22:00+01:00');

  expect(screen.getByText('Fin du suhur · à confirmer')).toBeOnTheScreen();
});

it('changes the card when its moment starts', async () => {
  await renderHome('2027-01-14T23:59+01:00');

  await advanceClock(MINUTE_MS);

  expect(screen.getByRole('button', { name: /Al-Kahf/ })).toBeOnTheScreen();
});

it('offers the announced date to a user whose offset differs', async () => {
  const items = [{ year: 1448, month: 10, startDate: '2027-03-09' }];
  await renderHome(
    '2027-03-09T09:00+01:00',
    { place: PARIS, hijriOffsetDays: -1 },
    { handlers: { 'GET /month-announcements': { items } } },
  );

  fireEvent.press(screen.getByRole('button', { name: 'Suivre l’annonce' }));

  expect(screen.getByText('1 Chawwal 1448')).toBeOnTheScreen();
});

it('shows the upcoming events until there is news', async () => {
  const items = [createCalendarEvent('Mois de Ramadan', 9, 1, 30)];
  await renderHome('2027-01-10T12:00Z', undefined, {
    handlers: {
      'GET /news': createNewsHandler([]),
      'GET /calendar-events': { items },
    },
  });

  expect(screen.getByText('Mois de Ramadan')).toBeOnTheScreen();
});

it.each(['Coran', 'Invocations', 'Qibla'])(
  'opens the shortcut %s',
  async (name) => {
    await renderHome('2027-01-10T12:00Z');

    fireEvent.press(screen.getByRole('button', { name }));

    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  },
);

it('opens the prayer times from the card', async () => {
  await renderHome('2027-01-10T12:00Z');

  fireEvent.press(screen.getByRole('button', { name: /Prochaine prière/ }));

  expect(
    await screen.findByRole('heading', { name: 'Horaires de prière' }),
  ).toBeOnTheScreen();
});
