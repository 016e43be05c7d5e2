import { screen } from '@testing-library/react-native';
import {
  createRemoteFile,
  serveRequests,
} from '../../../dev/testing/downloads';
import { createDivineName } from '../../../dev/testing/factories/divineNames';
import {
  createInvocation,
  createOccasion,
} from '../../../dev/testing/factories/invocations';
import { pressButton } from '../../../dev/testing/formActions';
import { renderApp } from '../../../dev/testing/renderApp';

const audioFile = createRemoteFile('recording');

function renderCollection(screenName, id, audioFiles) {
  const pack = { id, version: '1', audioVersion: '1', textFiles: [] };
  return renderApp({
    screen: screenName,
    handlers: {
      'GET /invocations': {
        items: [
          createOccasion([
            createInvocation({ audioUrl: audioFiles[0]?.url ?? null }),
          ]),
        ],
      },
      'GET /divine-names': { items: [createDivineName(1)] },
      [`GET /packs/${id}`]: { ...pack, audioFiles },
    },
    arrange: ({ adapters }) =>
      serveRequests(adapters.fileSystem, [{ files: audioFiles }]),
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  ['Invocations', 'invocations'],
  ['DivineNames', 'names'],
])('downloads the recordings from the %s screen', async (screenName, id) => {
  const { adapters } = await renderCollection(screenName, id, [audioFile]);

  await pressButton(/^Télécharger/);

  expect(adapters.fileSystem.requestedUrls).toEqual([
    expect.stringContaining(audioFile.url),
  ]);
});

it('offers nothing for a collection without recordings', async () => {
  await renderCollection('Invocations', 'invocations', []);
  await screen.findByText('Le matin');

  expect(screen.getAllByText('Invocations')).toHaveLength(1);
});
