import {
  createSeries,
  createVideoFields,
} from '../../../dev/testing/factories/lessons';
import { launchLessons } from '../../../dev/testing/launchLessons';
import { flushPromises } from '../../../dev/testing/launchServices';
import {
  createSeriesDownloads,
  createSeriesQueue,
} from '../tracks/lessonTracks';

const series = createSeries({}, [{}, {}, {}, {}, {}]);
const tracks = createSeriesQueue(series);
const toIds = (...numbers) =>
  numbers.map((number) => `lesson:prayer-${number}`);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function followSeries({ followed = series, isUnmetered = true } = {}) {
  const phone = await launchLessons([followed], {
    deviceState: { isUnmetered },
  });
  phone.services.seriesFollower.follow(followed);
  await flushPromises();
  return phone;
}

async function markFinished({ player }, index) {
  player.setFinished(tracks[index], true);
  await flushPromises();
}

it('downloads the next three episodes', async () => {
  const { getDownloadedIds } = await followSeries();

  expect(getDownloadedIds()).toEqual(toIds(1, 2, 3));
});

it('replaces a heard episode with the next unheard one', async () => {
  const phone = await followSeries();

  await markFinished(phone, 0);

  expect(phone.getDownloadedIds()).toEqual(toIds(2, 3, 4));
  expect(phone.adapters.fileSystem.files.size).toBe(3);
});

it('keeps a heard episode that the user downloaded', async () => {
  const phone = await followSeries();
  phone.services.downloads.enqueue(createSeriesDownloads(series).slice(0, 1));

  await markFinished(phone, 0);

  expect(phone.getDownloadedIds()).toEqual(toIds(1, 2, 3, 4));
});

it('does not download again an episode that the user removed', async () => {
  const phone = await followSeries();
  phone.services.downloads.remove(toIds(2));

  await markFinished(phone, 0);

  expect(phone.getDownloadedIds()).toEqual(toIds(3, 4));
});

it('goes on with later episodes after the user removed the series', async () => {
  const phone = await followSeries();
  phone.services.downloads.remove(toIds(1, 2, 3, 4, 5));

  await markFinished(phone, 0);

  expect(phone.getDownloadedIds()).toEqual(toIds(4));
});

it('removes after a restart a heard episode that it added', async () => {
  const { adapters } = await followSeries();
  const { storage, fileSystem } = adapters;
  const phone = await launchLessons([series], {
    adapters: { storage, fileSystem },
    deviceState: { isUnmetered: true },
  });

  await markFinished(phone, 0);

  expect(phone.getDownloadedIds()).toEqual(toIds(2, 3, 4));
});

it('downloads a newly published episode', async () => {
  const phone = await followSeries({ followed: createSeries({}, [{}]) });

  await phone.publish(createSeries({}, [{}, {}]));

  expect(phone.getDownloadedIds()).toEqual(toIds(1, 2));
});

it('downloads only the sound of a video', async () => {
  const followed = createSeries({}, [createVideoFields('video')]);

  const { adapters } = await followSeries({ followed });

  expect(adapters.fileSystem.requestedUrls).toEqual([
    expect.stringContaining('video.m4a'),
  ]);
});

describe('on mobile data', () => {
  it('waits for Wi-Fi', async () => {
    const { device, getDownloadedIds } = await followSeries({
      isUnmetered: false,
    });
    expect(getDownloadedIds()).toEqual([]);

    device.setState({ isUnmetered: true });
    await flushPromises();

    expect(getDownloadedIds()).toHaveLength(3);
  });

  it('downloads once the user allows it', async () => {
    const { services, getDownloadedIds } = await followSeries({
      isUnmetered: false,
    });

    services.downloads.settingsStore.setState({ mobileDataPolicy: 'always' });
    await flushPromises();

    expect(getDownloadedIds()).toHaveLength(3);
  });

  it('does not delay a download of the user', async () => {
    const { services, getDownloadedIds } = await followSeries({
      isUnmetered: false,
    });

    services.downloads.enqueue(createSeriesDownloads(series).slice(4));
    await flushPromises();

    expect(getDownloadedIds()).toEqual(toIds(5));
  });

  it('drops the waiting downloads of a series that is no longer followed', async () => {
    const { services } = await followSeries({ isUnmetered: false });

    services.seriesFollower.unfollow(series);
    await flushPromises();

    expect(services.downloads.store.getState().records).toEqual({});
  });
});
