import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createIllustratedGuide } from '../../dev/testing/factories/guide';
import { TEST_API_URL } from '../../dev/testing/createTestServices';
import { renderApp } from '../../dev/testing/renderApp';

const PATH = '/media/step-1/large.webp';

function renderImage(capacityBytes = 1e6) {
  return renderApp({
    screen: 'GuideSteps',
    params: { id: 'illustrated', stepIndex: 0 },
    handlers: { 'GET /guide': { items: [createIllustratedGuide()] } },
    arrange({ adapters: { fileSystem } }) {
      fileSystem.capacityBytes = capacityBytes;
      fileSystem.serve(PATH, { contentType: 'image/webp', sizeBytes: 1000 });
    },
  });
}

function getImage() {
  return screen.getByLabelText('L’intention');
}

function waitForUri(uri) {
  return waitFor(() => expect(getImage().props.source?.uri).toMatch(uri));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('loads from the server when the disk is full', async () => {
  await renderImage(0);

  await waitForUri(TEST_API_URL + PATH);
});

it('discards a stored file that cannot be decoded', async () => {
  const { services } = await renderImage();
  await waitForUri('file://');

  fireEvent(getImage(), 'error');

  await waitForUri(TEST_API_URL + PATH);
  expect(services.imageCache.findUri(PATH)).toBeUndefined();
});
