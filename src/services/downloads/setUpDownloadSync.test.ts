import { createTestPlayer } from '../../../dev/testing/createTestPlayer';
import {
  createRemoteFile,
  serveRequests,
} from '../../../dev/testing/downloads';
import { createDivineName } from '../../../dev/testing/factories/divineNames';
import {
  createInvocation,
  createOccasion,
} from '../../../dev/testing/factories/invocations';
import { createSeries } from '../../../dev/testing/factories/lessons';
import { createSurah } from '../../../dev/testing/factories/quran';
import {
  launchLessons,
  publishSeries,
} from '../../../dev/testing/launchLessons';
import { flushPromises } from '../../../dev/testing/launchServices';
import { createReleasedPhone } from '../../../dev/testing/releasedPhone';
import { groupDownloads } from '../../domain/downloads/groupDownloads';
import { createGuideTrack } from '../tracks/guideTracks';
import { createInvocationTrack } from '../tracks/invocationTracks';
import { createSeriesDownloads } from '../tracks/lessonTracks';
import { createNameTracks } from '../tracks/nameTracks';
import { createVerseTrack } from '../tracks/verseTracks';

const series = createSeries();
const [first, second, third] = series.episodes;
const replacedSeries = createSeries({}, [
  { mediaUrl: '/media/new.mp3', durationSec: 600 },
  {},
  {},
]);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function launchWithSeries() {
  const phone = await launchLessons([series]);
  await phone.downloadSeries(series);
  return { ...phone, downloads: phone.services.downloads };
}

/** The ids of the Downloads screen, by group. */
function listGroups({ store }) {
  return groupDownloads(store.getState().records).map(({ requests }) =>
    requests.map(({ id }) => id.replace('lesson:', '')),
  );
}

describe('a downloaded episode', () => {
  it('plays its old file offline until the update has arrived', async () => {
    const { audio, device, downloads, publish, playSeries } =
      await launchWithSeries();
    await publish(replacedSeries);
    device.setState({ isOnline: false });

    await playSeries(replacedSeries);

    expect(audio.source.uri).toBe(downloads.getLocalUri(first.mediaUrl));
  });

  it('plays the new file after the update', async () => {
    const { audio, downloads, publish, playSeries, downloadSeries } =
      await launchWithSeries();
    await publish(replacedSeries);
    await downloadSeries(replacedSeries);

    await playSeries(replacedSeries);

    expect(audio.source.uri).toBe(downloads.getLocalUri('/media/new.mp3'));
  });

  it('is deleted when it is withdrawn', async () => {
    const { adapters, downloads, publish } = await launchWithSeries();

    await publish({ ...series, episodes: [first, third] });

    expect(listGroups(downloads)).toEqual([[first.id, third.id]]);
    expect(adapters.fileSystem.files.size).toBe(2);
  });

  it('is deleted when its series is unpublished', async () => {
    const { adapters, publish } = await launchWithSeries();

    await publish();

    expect(adapters.fileSystem.files.size).toBe(0);
  });

  it('moves with its episode to another series', async () => {
    const { downloads, publish } = await launchWithSeries();

    await publish(
      { ...series, episodes: [first, third] },
      { ...series, id: 'faith', title: 'La foi', episodes: [second] },
    );

    expect(listGroups(downloads)).toEqual([[first.id, third.id], [second.id]]);
  });

  it('follows a reordering', async () => {
    const { downloads, publish } = await launchWithSeries();

    await publish({
      ...series,
      episodes: [second, third, { ...first, order: 4 }],
    });

    expect(listGroups(downloads)).toEqual([[second.id, third.id, first.id]]);
  });

  it('stays when the server does not confirm that it is withdrawn', async () => {
    const phone = await launchLessons([]);
    delete phone.server.handlers['GET /lessons'];
    serveRequests(phone.adapters.fileSystem, createSeriesDownloads(series));
    await phone.downloadSeries(series);

    await phone.device.runBackgroundFetch();
    await flushPromises();

    expect(phone.getDownloadedIds()).toHaveLength(3);
  });
});

it('fetches the new file of an episode that was replaced while it was queued', async () => {
  const phone = await launchLessons([series]);
  phone.services.downloads.settingsStore.setState({
    mobileDataPolicy: 'never',
  });
  await phone.downloadSeries(series);
  await phone.publish(replacedSeries);

  phone.device.setState({ isUnmetered: true });
  await flushPromises();

  expect(phone.services.downloads.getLocalUri('/media/new.mp3')).not.toBeNull();
});

it('fetches the new file of an episode whose old one answers 404', async () => {
  const phone = await launchLessons([series]);
  publishSeries(phone, replacedSeries);
  phone.adapters.fileSystem.serve(first.mediaUrl, { statusCode: 404 });

  await phone.downloadSeries(series);

  expect(phone.services.downloads.getLocalUri('/media/new.mp3')).not.toBeNull();
});

it('gives the records of the release their duration, and the current format', async () => {
  const { adapters, device } = await createTestPlayer(createReleasedPhone());

  await device.runBackgroundFetch();
  await flushPromises();

  const key = (await adapters.storage.getAllKeys()).find((name) =>
    name.startsWith('download:lesson:'),
  );
  expect(JSON.parse(await adapters.storage.getItem(key))).toMatchObject({
    version: 2,
    record: { completed: { request: { durationSec: expect.any(Number) } } },
  });
});

const oldFile = createRemoteFile('old');
const textFile = {
  url: '/quran/surahs/1?version=1',
  mimeType: 'application/json',
  sizeBytes: 100,
};
const createPack = (id, files) => ({
  id,
  version: '1',
  title: id,
  group: { id: 'packs' },
  files,
});

function describeSurah(audioUrl) {
  const surah = createSurah(1);
  return { ...surah, verses: [{ ...surah.verses[0], audioUrl }] };
}

/** For an item whose recording is at `url`: the server's routes, its track and its download. */
const ITEM_DESCRIPTIONS = {
  'guide recording'(url) {
    const item = {
      ...oldFile,
      id: 'guide-1',
      type: 'audio',
      topic: 'prayer',
      title: 'Titre',
      mediaUrl: url,
    };
    const track = createGuideTrack(item);
    return {
      handlers: { 'GET /guide': { items: [item] } },
      track,
      request: track.download,
    };
  },
  invocation(audioUrl) {
    const occasion = createOccasion([createInvocation({ audioUrl })]);
    return {
      handlers: { 'GET /invocations': { items: [occasion] } },
      track: createInvocationTrack(occasion, occasion.invocations[0]),
      request: createPack('invocations', [oldFile]),
    };
  },
  name(audioUrl) {
    const items = [createDivineName(1, { audioUrl })];
    return {
      handlers: { 'GET /divine-names': { items } },
      track: createNameTracks(items)[0],
      request: createPack('names', [oldFile]),
    };
  },
  verse(audioUrl) {
    const surah = describeSurah(audioUrl);
    return {
      handlers: {},
      track: createVerseTrack(surah, surah.verses[0]),
      request: createPack('quran_audio_surah_1', [textFile, oldFile]),
    };
  },
};

it.each(Object.entries(ITEM_DESCRIPTIONS))(
  'plays offline the old file of a replaced %s',
  async (_, describeItem) => {
    const { handlers, request } = describeItem(oldFile.url);
    const { adapters, audio, device, server, services, playQueue } =
      await createTestPlayer({ handlers });
    serveRequests(adapters.fileSystem, [request]);
    adapters.fileSystem.serve(textFile.url, {
      contentType: textFile.mimeType,
      sizeBytes: textFile.sizeBytes,
      text: JSON.stringify(describeSurah(oldFile.url)),
    });
    services.downloads.enqueue([request]);
    await flushPromises();
    const replaced = describeItem('/media/new.mp3');
    Object.assign(server.handlers, replaced.handlers);
    await services.content.revalidate();
    device.setState({ isOnline: false });

    await playQueue([replaced.track]);

    expect(audio.source.uri).toBe(services.downloads.getLocalUri(oldFile.url));
  },
);

it.each(['guide recording', 'invocation', 'name'])(
  'streams the new file of a replaced %s that is not downloaded',
  async (kind) => {
    const { handlers, track } = ITEM_DESCRIPTIONS[kind](oldFile.url);
    const { audio, server, services, playQueue } = await createTestPlayer({
      handlers,
    });
    await services.content.revalidate();
    Object.assign(
      server.handlers,
      ITEM_DESCRIPTIONS[kind]('/media/new.mp3').handlers,
    );
    audio.missingUris = [services.api.resolveUrl(oldFile.url)];

    await playQueue([track]);

    expect(audio.source.uri).toBe(services.api.resolveUrl('/media/new.mp3'));
  },
);
