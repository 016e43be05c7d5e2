import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../dev/testing/formActions';
import { MAKKAH } from '../../../dev/testing/places';
import { renderPrayerScreen } from '../../../dev/testing/renderPrayerApp';

afterEach(() => jest.useRealTimers());

it('lists 30 days from today', async () => {
  await renderPrayerScreen({ now: '2027-03-27T23:00+01:00' });

  await pressControl('tab', '30 jours');

  expect(screen.getAllByLabelText(/ 2027, .* Isha /)).toHaveLength(30);
  expect(
    screen.getByLabelText(/^Dimanche 28 mars 2027, .* Fajr 06:24/),
  ).toBeOnTheScreen();
});

it('shows the next month', async () => {
  await renderPrayerScreen();

  await pressControl('tab', '30 jours');
  await pressButton('Mois suivant');

  expect(screen.getAllByLabelText(/ février 2027, .* Isha /)).toHaveLength(28);
});

it('shows Ramadan, with the 120 minutes of Umm al-Qura', async () => {
  await renderPrayerScreen({ settings: { place: MAKKAH } });

  await pressControl('tab', 'Ramadan');

  expect(screen.getAllByLabelText(/ Ramadan 1448, .* Isha /)).toHaveLength(30);
  expect(screen.getByText(/^Umm al-Qura .*120\smin/)).toBeOnTheScreen();
});

it('shares the period on screen as a PDF', async () => {
  const { adapters, device } = await renderPrayerScreen();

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
  const { adapters } = await renderPrayerScreen();
  adapters.pdfPrinter.printToFile = () =>
    Promise.reject(new Error('disk full'));

  await pressControl('tab', '30 jours');
  await pressButton('Partager les horaires');

  expect(await screen.findByText(/PDF n’a pas pu être créé/)).toBeOnTheScreen();
});
