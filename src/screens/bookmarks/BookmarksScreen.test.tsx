import { act, screen, userEvent } from '@testing-library/react-native';
import { createGuideItems } from '../../../dev/testing/factories/guide';
import {
  createLessonHandlers,
  createSeries,
} from '../../../dev/testing/factories/lessons';
import {
  createQuranHandlers,
  createSurah,
} from '../../../dev/testing/factories/quran';
import { createOccasion } from '../../../dev/testing/factories/invocations';
import { createSyncHandlers } from '../../../dev/testing/createSyncHandlers';
import { pressButton } from '../../../dev/testing/formActions';
import { launchServices } from '../../../dev/testing/launchServices';
import { signInMember } from '../../../dev/testing/members';
import { renderApp } from '../../../dev/testing/renderApp';
import { setBookmarked } from '../../store/memberRecords/accessors';

const handlers = {
  ...createQuranHandlers([createSurah(1)]),
  ...createLessonHandlers(createSeries()),
  'GET /guide': { items: createGuideItems() },
  'GET /invocations': { items: [createOccasion()] },
};

function renderBookmarks(idsByType, options = {}) {
  return renderApp({
    screen: 'Bookmarks',
    handlers,
    arrange({ services }) {
      for (const [targetType, targetId] of Object.entries(idsByType)) {
        setBookmarked(services.memberRecords, { targetType, targetId }, true);
      }
    },
    ...options,
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('explains how to bookmark when there is none', async () => {
  await renderBookmarks({});

  expect(await screen.findByText(/^Touchez le signet/)).toBeOnTheScreen();
});

it.each([
  ['verse', '1:2', 'Nom 1, verset 2', /Traduction 1:3/],
  ['invocation', 'invocation-1', 'Glorifier Allah', 'Gloire à Allah.'],
  ['guide', 'reminder', 'La moitié de la foi', 'Une réflexion.'],
  ['lesson', 'prayer-2', 'Leçon 2', 'Épisode 2 sur 3'],
])('opens a bookmarked %s', async (type, id, title, expectedText) => {
  await renderBookmarks({ [type]: id });

  await userEvent.press(await screen.findByText(title));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('filters by type', async () => {
  await renderBookmarks({ guide: 'audio', lesson: 'prayer-1' });

  await userEvent.press(await screen.findByRole('radio', { name: 'Cours' }));

  expect(await screen.findByText('Leçon 1')).toBeOnTheScreen();
  expect(screen.queryByText('La patience')).toBeNull();
});

it('offers to restore a bookmark that was just removed', async () => {
  await renderBookmarks({ guide: 'audio' });

  await userEvent.press(await screen.findByLabelText(/^Retirer.*La patience/));

  expect(screen.getByLabelText(/^Ajouter.*La patience/)).toBeOnTheScreen();
});

it('drops a removed bookmark once the screen has been left', async () => {
  await renderBookmarks({ guide: 'reminder' });
  await userEvent.press(await screen.findByText('La moitié de la foi'));

  await userEvent.press(screen.getByRole('button', { name: /^Retirer/ }));
  await userEvent.press(screen.getByRole('button', { name: 'Retour' }));

  expect(await screen.findByText(/^Aucun favori/)).toBeOnTheScreen();
});

it.each(['verse', 'invocation', 'guide', 'lesson'])(
  'says that a withdrawn %s is unavailable',
  async (type) => {
    await renderBookmarks({ [type]: 'withdrawn' });

    expect(await screen.findByText(/n’est plus disponible/)).toBeOnTheScreen();
  },
);

it('says offline that a target never loaded is available online', async () => {
  await renderBookmarks(
    { guide: 'audio' },
    { deviceState: { isOnline: false } },
  );

  expect(await screen.findByText('Disponible en ligne')).toBeOnTheScreen();
});

it('shows the changes of another device when it opens', async () => {
  const sharedHandlers = { ...handlers, ...createSyncHandlers() };
  const other = await launchServices({ handlers: sharedHandlers });
  async function changeElsewhere(targetId, isBookmarked) {
    setBookmarked(
      other.services.memberRecords,
      { targetType: 'verse', targetId },
      isBookmarked,
    );
    await other.services.recordSync.run();
  }
  await signInMember(other);
  await changeElsewhere('1:1', true);
  await renderApp({
    screen: 'More',
    handlers: sharedHandlers,
    arrange: signInMember,
  });
  await act(() => jest.advanceTimersByTimeAsync(100));
  await changeElsewhere('1:1', false);
  await changeElsewhere('1:2', true);
  await act(() => jest.advanceTimersByTimeAsync(100));

  await pressButton(/Favoris/i);

  expect(await screen.findByText('Nom 1, verset 2')).toBeOnTheScreen();
  expect(screen.queryByText('Nom 1, verset 1')).toBeNull();
});
