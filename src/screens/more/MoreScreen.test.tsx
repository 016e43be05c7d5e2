import { screen } from '@testing-library/react-native';
import {
  createDownloadRequest,
  serveRequests,
} from '../../../dev/testing/downloads';
import { flushPromises } from '../../../dev/testing/launchServices';
import { renderApp } from '../../../dev/testing/renderApp';
import { setBookmarked } from '../../store/memberRecords/accessors';

beforeEach(() => jest.useFakeTimers());

it('counts the bookmarks that were not removed', async () => {
  await renderApp({
    screen: 'More',
    arrange({ services: { memberRecords } }) {
      for (const targetId of ['1:1', '1:2', '1:3']) {
        const isBookmarked = targetId !== '1:3';
        setBookmarked(
          memberRecords,
          { targetType: 'verse', targetId },
          isBookmarked,
        );
      }
    },
  });

  expect(screen.getByRole('button', { name: /Favoris/ })).toHaveTextContent(
    /Favoris2/,
  );
});

it('shows the size of the downloads', async () => {
  const requests = ['1', '2'].map((id) => createDownloadRequest(id));

  await renderApp({
    screen: 'More',
    async arrange({ services, adapters }) {
      serveRequests(adapters.fileSystem, requests);
      services.downloads.enqueue(requests);
      await flushPromises();
    },
  });

  expect(
    screen.getByRole('button', { name: /Téléchargements/ }),
  ).toHaveTextContent(/2\sMo/);
});
