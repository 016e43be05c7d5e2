import {
  createQuranHandlers,
  createSurah,
  serveSurahFiles,
} from '../../../dev/testing/factories/quran';
import {
  flushPromises,
  launchServices,
} from '../../../dev/testing/launchServices';

const surahs = [createSurah(1), createSurah(2)];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function publishText({ server, adapters, services }, version) {
  Object.assign(server.handlers, createQuranHandlers(surahs, version));
  serveSurahFiles(adapters.fileSystem, surahs, version);
  await services.content.revalidate();
  await flushPromises();
}

async function launchPhone(isUnmetered, adapters = {}) {
  const phone = await launchServices({
    deviceState: { isUnmetered },
    adapters,
  });
  await publishText(phone, '1');
  return phone;
}

function getPackVersion({ services }) {
  return services.downloads.store.getState().records.quran_text?.completed
    ?.request.version;
}

it('waits for Wi-Fi, then downloads the text', async () => {
  const phone = await launchPhone(false);
  expect(phone.services.downloads.store.getState().records).toEqual({});

  phone.device.setState({ isUnmetered: true });
  await flushPromises();

  expect(getPackVersion(phone)).toBe('1');
});

it('downloads a corrected text', async () => {
  const phone = await launchPhone(true);

  await publishText(phone, '2');

  expect(getPackVersion(phone)).toBe('2');
});

it('replaces a failed download with the text that was published since', async () => {
  const phone = await launchServices({
    deviceState: { isUnmetered: true },
    handlers: createQuranHandlers(surahs),
  });
  await phone.services.content.revalidate();
  await flushPromises();

  await publishText(phone, '2');

  expect(getPackVersion(phone)).toBe('2');
});

it('does not download a text that the user removed, even after a restart', async () => {
  const { services, adapters } = await launchPhone(true);
  services.downloads.remove(['quran_text']);
  await flushPromises();

  const restarted = await launchPhone(true, { storage: adapters.storage });

  expect(restarted.adapters.fileSystem.requestedUrls).toEqual([]);
});
