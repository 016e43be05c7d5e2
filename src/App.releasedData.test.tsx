import { screen } from '@testing-library/react-native';
import { flushPromises, launchServices } from '../dev/testing/launchServices';
import {
  createReleasedPhone,
  RELEASED_PHONE_TIME,
} from '../dev/testing/releasedPhone';
import { renderApp } from '../dev/testing/renderApp';

const SERIES_ID = '133d5b65-0f7d-472b-8001-6c33c879bcb8';

beforeEach(() => jest.useFakeTimers({ now: RELEASED_PHONE_TIME }));

describe('a phone that version 1.0.0 wrote, offline', () => {
  async function launchPhone() {
    const phone = await launchServices(createReleasedPhone());
    await phone.services.downloads.ready;
    await flushPromises();
    return phone;
  }

  it('has no unreadable entry', async () => {
    const { adapters } = await launchPhone();

    const keys = await adapters.storage.getAllKeys();
    expect(keys.filter((key) => key.startsWith('backup:'))).toEqual([]);
    expect(adapters.errorReporter.errors).toEqual([]);
  });

  it('keeps every file', async () => {
    const expectedPaths = [
      ...createReleasedPhone().adapters.fileSystem.files.keys(),
    ];

    const { adapters } = await launchPhone();

    expect([...adapters.fileSystem.files.keys()]).toEqual(expectedPaths);
  });

  it('keeps the speed of speech', async () => {
    const { services } = await launchPhone();

    expect(services.player.rateStore.getState().speech).toBe(1.25);
  });

  it.each([
    ['the place', '', /Saint-Denis/],
    ['the queue', '', /2\. Les anges, les livres et les prophètes/],
    ['the corrected Fajr', 'prayer-times', '07:16'],
    ['the corrected Maghrib', 'prayer-times', '17:19'],
    ['the session', 'account', 'membre@oulfa.test'],
    ['a synced bookmark', 'bookmarks', 'La patience au quotidien'],
    ['an unsynced bookmark', 'bookmarks', /verset 4|112:4/i],
    ['the progress', `lessons/${SERIES_ID}`, '1 sur 3 terminé'],
    ['the quiz history', 'quiz', /7\/10/],
    ['a downloaded episode', 'downloads', /Le Jour dernier et le destin/],
    ['the downloaded Quran', 'quran/112', /Allah, Unique/],
    ['the locked will', 'will', 'Rembourser 300 € à mon frère.'],
    [
      'the unsent request',
      'partner-requests',
      'Un acte à traduire pour la mairie.',
    ],
    [
      'the sent request',
      'partner-requests',
      'Un devis pour un contrat obsèques.',
    ],
    [
      'the unsent question',
      'questions/mine/3c644a22-bcc3-4c61-9d1d-bf8ee5bdb0c0',
      /regrouper deux prières/,
    ],
    ['the ticked travel document', 'travel/MA', /1 sur \d/],
    ['the news', 'news', /Collecte d’hiver/],
    ['the glossary', 'glossary', 'Définition revue par la rédaction.'],
    ['the invocations', 'invocations', /matin/i],
    ['the names', 'names', /Raḥmān/],
    ['the guide', 'guide', 'Les ablutions sèches'],
    ['the calendar', 'calendar', /Ramadan/],
    ['the alphabet', 'arabic', 'Alif'],
  ])('shows %s', async (_, path, expectedText) => {
    await renderApp({
      ...createReleasedPhone(),
      launchUrl: path ? `oulfa://${path}` : undefined,
    });

    expect((await screen.findAllByText(expectedText))[0]).toBeOnTheScreen();
  });
});
