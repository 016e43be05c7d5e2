import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../dev/testing/formActions';
import { MAKKAH, PARIS } from '../../../dev/testing/places';
import { renderPrayerScreen } from '../../../dev/testing/renderPrayerApp';

const DENIED_LOCATION = { isLocationGranted: false };

function typePlace(text) {
  fireEvent.changeText(screen.getByLabelText('Code postal ou ville'), text);
}

afterEach(() => jest.useRealTimers());

it('shows the times of the GPS position on the first visit', async () => {
  await renderPrayerScreen({ settings: {} });

  expect(await screen.findByText('Bruxelles')).toBeOnTheScreen();
});

it('says so when there is no fix', async () => {
  await renderPrayerScreen({ settings: {}, deviceState: { position: null } });

  expect(
    await screen.findByText(/Votre position est introuvable/),
  ).toBeOnTheScreen();
});

it('leads to the system settings after a refusal, without a second prompt', async () => {
  const { device } = await renderPrayerScreen({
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
  await renderPrayerScreen({ settings: {}, deviceState: DENIED_LOCATION });

  typePlace('00000');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Ce code postal est introuvable/,
  );
  expect(
    screen.getByRole('button', { name: 'Chercher par nom de ville' }),
  ).toBeOnTheScreen();
});

it('keeps a chosen method when the position is used instead', async () => {
  const { services } = await renderPrayerScreen({ screen: 'PrayerSettings' });
  await pressButton(/Code postal ou ville/);
  typePlace('75001');
  await pressButton(/Méthode de calcul/);
  await pressControl('radio', /Grande Mosquée de Paris/);

  await pressButton('Utiliser ma position');

  await waitFor(() =>
    expect(services.prayerSettingsStore.getState().placeSettings).toMatchObject(
      [{ method: 'paris_mosque', place: { countryCode: 'BE' } }],
    ),
  );
});

it('returns to a recent place with one tap', async () => {
  const { services } = await renderPrayerScreen({
    screen: 'PrayerSettings',
    settings: { place: MAKKAH, recentPlaces: [PARIS] },
  });
  await pressButton(/Code postal ou ville/);

  await pressButton('Paris');

  expect(services.prayerSettingsStore.getState().place).toEqual(PARIS);
});

it('preselects the method of a city’s country', async () => {
  await renderPrayerScreen({ settings: {}, deviceState: DENIED_LOCATION });

  typePlace('medine');
  await pressControl('radio', /^Médine/);
  await pressButton('Voir les horaires');

  expect(
    await screen.findByText(/^Umm al-Qura .* Asr standard$/),
  ).toBeOnTheScreen();
});
