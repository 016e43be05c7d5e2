import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../dev/testing/formActions';
import {
  BRUSSELS,
  createSettingsAt,
  PARIS,
  TROMSO,
} from '../../../dev/testing/places';
import { renderPrayerApp } from '../../../dev/testing/renderPrayerApp';

const GRANTED = { notificationPermission: 'granted' };
const DENIED_LOCATION = { isLocationGranted: false };

function renderScreen({
  name = 'PrayerTimes',
  now = '2027-01-10T10:00+01:00',
  settings = { place: PARIS },
  deviceState = GRANTED,
} = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  return renderPrayerApp(settings, { screen: name, deviceState });
}

function typePlace(text) {
  fireEvent.changeText(screen.getByLabelText('Code postal ou ville'), text);
}

afterEach(() => jest.useRealTimers());

describe('choosing a place', () => {
  it('shows the times of the GPS position on the first visit', async () => {
    await renderScreen({ settings: {} });

    expect(await screen.findByText('Bruxelles')).toBeOnTheScreen();
  });

  it('says so when there is no fix', async () => {
    await renderScreen({ settings: {}, deviceState: { position: null } });

    expect(
      await screen.findByText(/Votre position est introuvable/),
    ).toBeOnTheScreen();
  });

  it('leads to the system settings after a refusal, without a second prompt', async () => {
    const { device } = await renderScreen({
      settings: {},
      deviceState: DENIED_LOCATION,
    });

    await pressButton('Utiliser ma position');
    await pressButton('Ouvrir les réglages');

    expect(device.getState()).toMatchObject({
      locationPromptCount: 1,
      openedUrls: ['settings:location'],
    });
  });

  it('offers the city search for an unknown postal code', async () => {
    await renderScreen({ settings: {}, deviceState: DENIED_LOCATION });

    typePlace('00000');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /Ce code postal est introuvable/,
    );
    expect(
      screen.getByRole('button', { name: 'Chercher par nom de ville' }),
    ).toBeOnTheScreen();
  });

  it('preselects the method of a city’s country', async () => {
    await renderScreen({ settings: {}, deviceState: DENIED_LOCATION });

    typePlace('medine');
    await pressControl('radio', /^Médine/);
    await pressButton('Voir les horaires');

    expect(
      await screen.findByText(/^Umm al-Qura .* Asr standard$/),
    ).toBeOnTheScreen();
  });
});

describe('today', () => {
  it('marks and explains an estimated time', async () => {
    await renderScreen({
      now: '2027-06-21T12:00+02:00',
      settings: { place: BRUSSELS },
    });

    expect(
      await screen.findByLabelText('Fajr, 04:25, Heure estimée'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/un septième de la nuit/)).toBeOnTheScreen();
  });

  it('shows a time that does not exist as unavailable', async () => {
    await renderScreen({
      now: '2027-06-21T12:00+02:00',
      settings: { place: TROMSO },
    });

    expect(
      await screen.findByLabelText('Maghrib, Indisponible'),
    ).toBeOnTheScreen();
  });

  it('says that Isha falls after midnight', async () => {
    await renderScreen({
      now: '2027-06-21T12:00+02:00',
      settings: createSettingsAt(PARIS, { method: 'isna' }),
    });

    expect(await screen.findByText('Après minuit')).toBeOnTheScreen();
  });
});

describe('30 days', () => {
  it('lists 30 days from today', async () => {
    await renderScreen({ now: '2027-03-27T23:00+01:00' });

    await pressControl('tab', '30 jours');

    expect(screen.getAllByLabelText(/ 2027, .* Isha /)).toHaveLength(30);
    expect(
      screen.getByLabelText(/^Dimanche 28 mars 2027, .* Fajr 06:24/),
    ).toBeOnTheScreen();
  });

  it('shares them with the place and the method', async () => {
    const { device } = await renderScreen();

    await pressControl('tab', '30 jours');
    await pressButton('Partager les horaires');

    const [{ message }] = device.getState().sharedItems;
    expect(message).toMatch(/^Horaires de prière · Paris\nMusulmans de France/);
    expect(message).toContain('lun. 11/01  07:21');
    expect(message.match(/\d\d\/\d\d/g)).toHaveLength(30);
  });
});

describe('settings', () => {
  it.each([
    [
      'Augmenter\u00a0: Maghrib',
      { placeSettings: [{ corrections: { maghrib: 1 } }] },
    ],
    ['Diminuer\u00a0: Décalage', { hijriOffsetDays: -1 }],
  ])('stores the change of "%s"', async (buttonName, expected) => {
    const { services } = await renderScreen({ name: 'PrayerSettings' });

    await pressButton(buttonName);

    expect(services.prayerSettingsStore.getState()).toMatchObject(expected);
  });

  it('stores a chosen method', async () => {
    const { services } = await renderScreen({ name: 'PrayerSettings' });

    await pressButton(/Méthode de calcul/);
    await pressControl('radio', /Autorité égyptienne/);

    expect(
      services.prayerSettingsStore.getState().placeSettings[0].method,
    ).toBe('egypt');
  });
});
