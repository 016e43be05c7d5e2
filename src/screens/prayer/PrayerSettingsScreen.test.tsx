import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../dev/testing/formActions';
import { renderPrayerScreen } from '../../../dev/testing/renderPrayerApp';

afterEach(() => jest.useRealTimers());

it('stores a correction', async () => {
  const { services } = await renderPrayerScreen({ screen: 'PrayerSettings' });

  await pressButton('Augmenter\u00a0: Maghrib');

  expect(
    services.prayerSettingsStore.getState().placeSettings[0].corrections,
  ).toEqual({ maghrib: 1 });
});

it('shows the margins of the method', async () => {
  await renderPrayerScreen({ screen: 'PrayerSettings' });

  expect(
    await screen.findByText(/Fajr\s−4, Dhuhr\s\+4, Maghrib\s\+3, Isha\s\+4/),
  ).toBeOnTheScreen();
});

it('stores custom rules', async () => {
  const { services } = await renderPrayerScreen({ screen: 'PrayerSettings' });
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
  const { services } = await renderPrayerScreen({ screen: 'PrayerSettings' });

  await pressButton(/Méthode de calcul/);
  await pressControl('radio', /Autorité égyptienne/);

  expect(services.prayerSettingsStore.getState().placeSettings[0].method).toBe(
    'egypt',
  );
});
