import { act, screen, userEvent } from '@testing-library/react-native';
import { serveRequests } from '../../../dev/testing/downloads';
import {
  createLessonHandlers,
  createSeries,
} from '../../../dev/testing/factories/lessons';
import { publishSeries } from '../../../dev/testing/launchLessons';
import { renderApp } from '../../../dev/testing/renderApp';
import { createSeriesDownloads } from '../../services/tracks/lessonTracks';
import { savePlaybackProgress } from '../../store/memberRecords/accessors';

const prayer = createSeries({}, [{}, { title: 'L’appel à la prière' }]);
const faith = createSeries({
  id: 'faith',
  title: 'Les bases de la foi',
  teacherRole: 'student',
});

function renderLessons(options = {}) {
  return renderApp({
    screen: 'Lessons',
    handlers: createLessonHandlers(prayer, faith),
    ...options,
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('filters by teacher role', async () => {
  await renderLessons();
  await screen.findByText(prayer.title);

  await userEvent.press(screen.getByRole('radio', { name: 'Étudiants' }));

  expect(screen.getByText(faith.title)).toBeOnTheScreen();
  expect(screen.queryByText(prayer.title)).toBeNull();
});

it('explains how to download when no series is downloaded', async () => {
  await renderLessons();
  await screen.findByText(prayer.title);

  await userEvent.press(screen.getByRole('radio', { name: 'Téléchargées' }));

  expect(screen.getByText('Aucun cours téléchargé')).toBeOnTheScreen();
});

it('finds an episode from words typed without accents, in any order', async () => {
  await renderLessons();
  await userEvent.press(screen.getByRole('button', { name: 'Rechercher' }));

  await userEvent.paste(screen.getByRole('searchbox'), " PRIERE l'appel ");

  expect(await screen.findByText('L’appel à la prière')).toBeOnTheScreen();
  expect(screen.queryByText(faith.title)).toBeNull();
});

it('resumes a paused episode from the shelf', async () => {
  const { adapters } = await renderLessons({
    arrange: ({ services }) =>
      savePlaybackProgress(services.memberRecords, {
        targetType: 'lesson',
        targetId: 'faith-2',
        positionSec: 754,
        durationSec: 1800,
        isFinished: false,
      }),
  });

  await userEvent.press(
    await screen.findByRole('button', { name: /^Écouter\s: Leçon 2/ }),
  );

  expect(adapters.audioPlayer.source).toMatchObject({
    title: 'Leçon 2',
    positionSec: 754,
  });
});

it('has no filter and no search when the server has no series', async () => {
  await renderLessons({ handlers: createLessonHandlers() });

  expect(
    await screen.findByText('Aucun cours pour le moment'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Rechercher' })).toBeNull();
});

it('finds only downloaded episodes under "Téléchargées"', async () => {
  const requests = createSeriesDownloads(faith).slice(0, 1);
  await renderLessons({
    arrange({ adapters, services }) {
      serveRequests(adapters.fileSystem, requests);
      services.downloads.enqueue(requests);
    },
  });
  await userEvent.press(
    await screen.findByRole('radio', { name: 'Téléchargées' }),
  );
  await userEvent.press(screen.getByRole('button', { name: 'Rechercher' }));

  await userEvent.paste(screen.getByRole('searchbox'), 'leçon');

  expect(await screen.findAllByText(/^Leçon \d/)).toHaveLength(1);
});

it('finds the episodes that the server now publishes', async () => {
  const phone = await renderLessons();
  await userEvent.press(
    await screen.findByRole('button', { name: 'Rechercher' }),
  );
  await userEvent.paste(screen.getByRole('searchbox'), 'appel');
  await screen.findByText('L’appel à la prière');

  publishSeries(phone, createSeries({}, [{ title: 'Le second appel' }]));
  await act(phone.services.content.revalidate);

  expect(await screen.findByText('Le second appel')).toBeOnTheScreen();
  expect(screen.queryByText('L’appel à la prière')).toBeNull();
});
