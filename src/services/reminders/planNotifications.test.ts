import { launchReminderService } from '../../../dev/testing/launchReminderService';
import {
  BRUSSELS,
  createSettingsAt,
  PARIS,
  TROMSO,
} from '../../../dev/testing/places';
import { createReminderSettings } from '../../domain/reminders/reminderSettings';
import { HOUR_MS } from '../../domain/time/isoDate';
import { updateReminder } from '../../store/prayerSettingsStore';

afterEach(() => jest.useRealTimers());

it('schedules the five prayers for seven days', async () => {
  const { reschedule, listReminders } = await launchReminderService();

  await reschedule();

  expect(listReminders()).toHaveLength(35);
  expect(listReminders().at(-1).id).toBe('prayer-2027-01-17-fajr');
});

it('gives a reminder the time, the place and a link to the prayer times', async () => {
  const { reschedule, findScheduled } = await launchReminderService();

  await reschedule();

  expect(findScheduled('prayer-2027-01-11-fajr')).toMatchObject({
    title: 'Fajr\u00a0: c’est l’heure de la prière',
    body: '07:21 · Paris',
    link: 'oulfa://prayer-times',
    timestamp: Date.parse('2027-01-11T07:21+01:00'),
  });
});

it.each([
  ['discreet', 'prayerSilent'],
  ['ring', 'prayer'],
  ['alarm', 'prayerAlarm'],
])('sends a reminder of mode %s on the channel %s', async (mode, channel) => {
  const { store, reschedule, findScheduled } = await launchReminderService();
  updateReminder(store, 'fajr', { mode });

  await reschedule();

  expect(findScheduled('prayer-2027-01-11-fajr').channel).toBe(channel);
});

describe('an earlier alert', () => {
  it('is added to the reminder on time', async () => {
    const { store, reschedule, findScheduled } = await launchReminderService();
    updateReminder(store, 'fajr', { leadMinutes: 90 });

    await reschedule();

    expect(findScheduled('prayer-2027-01-11-fajr-early')).toMatchObject({
      title: 'Fajr dans 90\u00a0min',
      timestamp:
        findScheduled('prayer-2027-01-11-fajr').timestamp - 1.5 * HOUR_MS,
    });
  });

  it.each([
    ['fajr', 'prayer-2027-02-08-fajr-early'],
    ['isha', 'prayer-2027-02-07-isha-early'],
  ])('for %s in Ramadan only starts with %s', async (prayer, expected) => {
    const { store, reschedule, listReminders } = await launchReminderService({
      now: '2027-02-05T10:00+01:00',
    });
    updateReminder(store, prayer, { leadMinutes: 45, isLeadRamadanOnly: true });

    await reschedule();

    expect(listReminders().find(({ id }) => id.endsWith('early')).id).toBe(
      expected,
    );
  });

  it('takes only the slots that seven days of reminders leave, nearest first', async () => {
    const { reschedule, listReminders } = await launchReminderService({
      settings: { reminders: createReminderSettings(() => true, 10) },
    });

    await reschedule();

    const ids = listReminders().map(({ id }) => id);
    expect(ids.filter((id) => !id.endsWith('early'))).toHaveLength(42);
    expect(ids.filter((id) => id.endsWith('early'))).toEqual(
      [
        '10-dhuhr',
        '10-asr',
        '10-maghrib',
        '10-isha',
        '11-fajr',
        '11-sunrise',
      ].map((name) => `prayer-2027-01-${name}-early`),
    );
  });
});

it.each([
  ['fajr', 'Fin du suhur\u00a0: c’est l’heure de Fajr'],
  ['fajr-early', 'Fin du suhur dans 10\u00a0min'],
  ['maghrib', 'Iftar\u00a0: c’est l’heure de Maghrib'],
  ['maghrib-early', 'Iftar dans 10\u00a0min'],
])('in Ramadan, titles %s "%s"', async (name, expected) => {
  const { reschedule, findScheduled } = await launchReminderService({
    now: '2027-02-15T01:00+01:00',
    settings: { reminders: createReminderSettings(() => true, 10) },
  });

  await reschedule();

  expect(findScheduled(`prayer-2027-02-15-${name}`).title).toBe(expected);
});

it('schedules another feature’s future reminders, even without a place', async () => {
  const { services, reschedule, listScheduled } = await launchReminderService({
    settings: { place: null },
  });
  services.reminders.addSource({
    subscribe: () => () => undefined,
    listReminders: ({ now }) =>
      [-1, 1].map((hours) => ({
        id: `reading${hours}`,
        time: new Date(now.getTime() + hours * HOUR_MS),
        title: 'Lecture',
        body: '',
        link: 'oulfa://quran',
      })),
  });

  await reschedule();

  expect(listScheduled()).toMatchObject([
    { id: 'prayer-reading1', channel: 'practice' },
  ]);
});

it('says that a time is estimated', async () => {
  const { reschedule, findScheduled } = await launchReminderService({
    now: '2027-06-21T12:00+02:00',
    settings: { place: BRUSSELS },
  });

  await reschedule();

  expect(findScheduled('prayer-2027-06-21-isha').body).toBe(
    '23:04 (heure estimée) · Bruxelles',
  );
});

it('keeps the reminder of an Isha after midnight', async () => {
  const { reschedule, findScheduled } = await launchReminderService({
    now: '2027-06-21T20:00+02:00',
    settings: createSettingsAt(PARIS, { method: 'mwl' }),
  });
  await reschedule();

  jest.setSystemTime(new Date('2027-06-22T00:30+02:00'));
  await reschedule();

  expect(findScheduled('prayer-2027-06-21-isha').timestamp).toBe(
    Date.parse('2027-06-22T01:07+02:00'),
  );
});

it.each([
  ['2027-01-16', ['fajr', 'dhuhr', 'maghrib', 'isha']],
  ['2027-06-21', ['dhuhr', 'asr']],
])(
  'schedules only the times that exist in Tromsø on %s',
  async (date, expected) => {
    const { reschedule, listReminders } = await launchReminderService({
      now: `${date}T00:00Z`,
      settings: { place: TROMSO },
    });

    await reschedule();

    const ids = listReminders()
      .map(({ id }) => id)
      .filter((id) => id.includes(date));
    expect(ids).toEqual(expected.map((prayer) => `prayer-${date}-${prayer}`));
  },
);

it('ends with a notice that asks to open the app', async () => {
  const { reschedule, listReminders, findScheduled } =
    await launchReminderService();

  await reschedule();

  const notice = findScheduled('prayer-expiry');
  expect(notice.body).toMatch(/^Ouvrez Oulfa/);
  expect(notice.timestamp).toBeGreaterThan(listReminders().at(-1).timestamp);
});
