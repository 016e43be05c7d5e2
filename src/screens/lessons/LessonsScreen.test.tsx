import { screen, userEvent } from '@testing-library/react-native';
import {
  createLessonHandlers,
  createSeries,
} from '../../../dev/testing/factories/lessons';
import { renderApp } from '../../../dev/testing/renderApp';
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
