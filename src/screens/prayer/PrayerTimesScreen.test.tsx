import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../dev/testing/formActions';
import {
  BRUSSELS,
  createSettingsAt,
  MAKKAH,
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

  it('keeps a chosen method when the position is used instead', async () => {
    const { services } = await renderScreen({ name: 'PrayerSettings' });
    await pressButton(/Code postal ou ville/);
    typePlace('75001');
    await pressButton(/Méthode de calcul/);
    await pressControl('radio', /Grande Mosquée de Paris/);

    await pressButton('Utiliser ma position');

    await waitFor(() =>
      expect(
        services.prayerSettingsStore.getState().placeSettings,
      ).toMatchObject([
        { method: 'paris_mosque', place: { countryCode: 'BE' } },
      ]),
    );
  });

  it('returns to a recent place with one tap', async () => {
    const { services } = await renderScreen({
      name: 'PrayerSettings',
      settings: { place: MAKKAH, recentPlaces: [PARIS] },
    });
    await pressButton(/Code postal ou ville/);

    await pressButton('Paris');

    expect(services.prayerSettingsStore.getState().place).toEqual(PARIS);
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

  it('labels a pending Isha as yesterday’s, above today’s times', async () => {
    await renderScreen({
      now: '2027-07-18T00:10+02:00',
      settings: { place: BRUSSELS },
    });

    expect(await screen.findByText(/Isha d’hier/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Fajr, 02:01')).toBeOnTheScreen();
  });

  it('explains a jump of Fajr on the days around it', async () => {
    await renderScreen({
      now: '2027-05-24T12:00+02:00',
      settings: { place: BRUSSELS },
    });

    expect(
      await screen.findByText(/Fajr passe de 0[12]:\d\d à 04:3\d/),
    ).toBeOnTheScreen();
  });

  it('removes the jump with a continuous rule', async () => {
    await renderScreen({
      now: '2027-05-24T12:00+02:00',
      settings: { place: BRUSSELS },
    });

    await pressButton('Choisir une règle sans saut');
    await pressControl('radio', /Selon l’angle/);

    expect(screen.queryByText(/Fajr passe de/)).not.toBeOnTheScreen();
  });

  it('says that distant settings do not apply', async () => {
    await renderScreen({
      settings: {
        ...createSettingsAt(PARIS, { method: 'isna' }),
        place: MAKKAH,
      },
    });

    expect(
      await screen.findByText(/^Loin de Paris.*Umm al-Qura/),
    ).toBeOnTheScreen();
  });

  it('says that the position could not be updated', async () => {
    await renderScreen({
      settings: { place: PARIS, locationSource: 'gps' },
      deviceState: { position: null },
    });

    expect(
      await screen.findByText(/pas pu être mise à jour.*de Paris/),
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

describe('the timetable', () => {
  it('lists 30 days from today', async () => {
    await renderScreen({ now: '2027-03-27T23:00+01:00' });

    await pressControl('tab', '30 jours');

    expect(screen.getAllByLabelText(/ 2027, .* Isha /)).toHaveLength(30);
    expect(
      screen.getByLabelText(/^Dimanche 28 mars 2027, .* Fajr 06:24/),
    ).toBeOnTheScreen();
  });

  it('shows the next month', async () => {
    await renderScreen();

    await pressControl('tab', '30 jours');
    await pressButton('Mois suivant');

    expect(screen.getAllByLabelText(/ février 2027, .* Isha /)).toHaveLength(
      28,
    );
  });

  it('shows Ramadan, with the 120 minutes of Umm al-Qura', async () => {
    await renderScreen({ settings: { place: MAKKAH } });

    await pressControl('tab', 'Ramadan');

    expect(screen.getAllByLabelText(/ Ramadan 1448, .* Isha /)).toHaveLength(
      30,
    );
    expect(screen.getByText(/^Umm al-Qura .*120\smin/)).toBeOnTheScreen();
  });

  it('shares the period on screen as a PDF', async () => {
    const { adapters, device } = await renderScreen();

    await pressControl('tab', 'Ramadan');
    await pressButton('Partager les horaires');

    await waitFor(() => expect(device.getState().sharedItems).toHaveLength(1));
    const html = adapters.pdfPrinter.files.get(
      device.getState().sharedItems[0].path,
    );
    expect(html).toMatch(/Ramadan 1448.*Paris.*Musulmans de France/s);
    expect(html.match(/\d+ Ramadan</g)).toHaveLength(30);
  });

  it('says when the PDF cannot be made', async () => {
    const { adapters } = await renderScreen();
    adapters.pdfPrinter.printToFile = () =>
      Promise.reject(new Error('disk full'));

    await pressControl('tab', '30 jours');
    await pressButton('Partager les horaires');

    expect(
      await screen.findByText(/PDF n’a pas pu être créé/),
    ).toBeOnTheScreen();
  });
});

describe('settings', () => {
  it('stores a correction', async () => {
    const { services } = await renderScreen({ name: 'PrayerSettings' });

    await pressButton('Augmenter\u00a0: Maghrib');

    expect(
      services.prayerSettingsStore.getState().placeSettings[0].corrections,
    ).toEqual({ maghrib: 1 });
  });

  it('shows the margins of the method', async () => {
    await renderScreen({ name: 'PrayerSettings' });

    expect(
      await screen.findByText(/Fajr\s−4, Dhuhr\s\+4, Maghrib\s\+3, Isha\s\+4/),
    ).toBeOnTheScreen();
  });

  it('stores custom rules', async () => {
    const { services } = await renderScreen({ name: 'PrayerSettings' });
    await pressButton(/Méthode de calcul/);
    await pressControl('radio', /Règle personnalisée/);

    await pressButton(/Augmenter.*Angle de Fajr/);
    await pressControl('switch', 'Isha à délai fixe');

    expect(
      services.prayerSettingsStore.getState().placeSettings[0].customRules,
    ).toEqual({
      fajr: { angle: 12.5 },
      isha: { intervalMinutes: 90 },
    });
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
