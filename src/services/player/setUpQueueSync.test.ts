import { createTestPlayer } from '../../../dev/testing/createTestPlayer';
import { TEST_API_URL } from '../../../dev/testing/createTestServices';
import { createArabicLetter } from '../../../dev/testing/factories/arabic';
import { createSeries } from '../../../dev/testing/factories/lessons';
import {
  launchLessons,
  publishSeries,
} from '../../../dev/testing/launchLessons';
import { flushPromises } from '../../../dev/testing/launchServices';
import { createReleasedPhone } from '../../../dev/testing/releasedPhone';
import { addNextTrack, moveTrack } from '../../domain/player/queue';
import { createLetterTrack } from '../tracks/arabicTracks';

const series = createSeries();
const [first, second, third] = series.episodes;
const withEpisodes = (...episodes) => ({ ...series, episodes });
const replacedSeries = createSeries({}, [
  { mediaUrl: '/media/new.mp3', durationSec: 600 },
]);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startSeries() {
  const phone = await launchLessons([series]);
  await phone.playSeries(series);
  return phone;
}

describe('a replaced file', () => {
  it('plays when a paused episode is resumed', async () => {
    const { audio, player, publish } = await startSeries();
    player.pause();
    await publish(replacedSeries);

    player.togglePlayback();
    await flushPromises();

    expect(audio.source.uri).toBe(`${TEST_API_URL}/media/new.mp3`);
  });

  it('is found when the old one fails before any revalidation', async () => {
    const phone = await launchLessons([series]);
    publishSeries(phone, replacedSeries);
    phone.audio.missingUris = [TEST_API_URL + first.mediaUrl];

    await phone.playSeries(series);

    expect(phone.audio.source.uri).toBe(`${TEST_API_URL}/media/new.mp3`);
    expect(phone.getState().status).toBe('playing');
  });

  it('of a letter is found before any failure is shown', async () => {
    const letter = createArabicLetter({ audioUrl: '/media/new.mp3' });
    const { audio, playQueue, services } = await createTestPlayer({
      handlers: { 'GET /arabic': { letters: [letter], lists: [] } },
    });
    audio.missingUris = [`${TEST_API_URL}/media/old.mp3`];

    await playQueue([
      createLetterTrack({ ...letter, audioUrl: '/media/old.mp3' }),
    ]);

    expect(audio.source.uri).toBe(`${TEST_API_URL}/media/new.mp3`);
    expect(services.toastStore.getState().message).toBeFalsy();
  });

  it('does not interrupt the old one', async () => {
    const { audio, publish } = await startSeries();

    await publish(replacedSeries);

    expect(audio.loadedSources).toHaveLength(1);
  });

  it('starts at 0 when it is shorter than the saved position', async () => {
    const { audio, player, publish, emitProgress } = await startSeries();
    emitProgress(1500);
    player.pause();
    await publish(replacedSeries);

    player.togglePlayback();
    await flushPromises();

    expect(audio.source.positionSec).toBe(0);
  });
});

describe('the queue', () => {
  it.each([
    ['withdrawn', [first, third]],
    ['reordered', [first, third, second]],
    ['new', [first, second, third, { ...third, id: 'prayer-4' }]],
  ])('follows a %s episode', async (_, episodes) => {
    const { publish, getQueueIds } = await startSeries();

    await publish(withEpisodes(...episodes));

    expect(getQueueIds()).toEqual(episodes.map(({ id }) => id));
  });

  it('drops an episode that moved to another series', async () => {
    const { publish, getQueueIds } = await startSeries();

    await publish(withEpisodes(first, third), {
      ...withEpisodes(second),
      id: 'faith',
    });

    expect(getQueueIds()).toEqual([first.id, third.id]);
  });

  it('keeps the order that the user chose', async () => {
    const { player, publish, getQueueIds } = await startSeries();
    player.updateQueue((queue) => moveTrack(queue, queue.tracks[2], 1));

    await publish({ ...series, title: 'Autre titre' });

    expect(getQueueIds()).toEqual([first.id, third.id, second.id]);
  });

  it('keeps next an episode that was skipped offline', async () => {
    const phone = await launchLessons([series]);
    await phone.downloadSeries(withEpisodes(first, third));
    phone.device.setState({ isOnline: false });
    await phone.playSeries(series);
    await phone.finishTrack();

    phone.device.setState({ isOnline: true });
    await phone.publish({ ...series, title: 'Autre titre' });

    expect(phone.getQueueIds()).toEqual([first.id, third.id, second.id]);
  });

  it('does not repeat a later episode that "Lire ensuite" brought forward', async () => {
    const { player, publish, finishTrack, getQueueIds } = await startSeries();
    player.updateQueue((queue) => addNextTrack(queue, queue.tracks[2]));
    await finishTrack();
    await finishTrack();

    await publish({ ...series, title: 'Autre titre' });

    expect(getQueueIds()).toEqual([first.id, third.id, second.id]);
  });

  it('goes on with the next episode when the current one is withdrawn', async () => {
    const { audio, publish, services } = await startSeries();

    await publish(withEpisodes(second, third));

    expect(audio.source.title).toBe(second.title);
    expect(services.toastStore.getState().message).toMatch(
      /Leçon 1.*plus disponible/,
    );
  });

  it('closes when its series is unpublished', async () => {
    const { audio, publish, getState } = await startSeries();

    await publish();

    expect(getState().track).toBeNull();
    expect(audio.source).toBeNull();
  });

  it('keeps an episode that only a stale list lacks', async () => {
    const phone = await launchLessons([]);
    publishSeries(phone, series);
    await phone.playSeries(series);

    await phone.device.runBackgroundFetch();
    await flushPromises();

    expect(phone.getState().track.id).toBe(first.id);
  });

  it('of the release follows its series', async () => {
    const { player, getState } = await createTestPlayer(createReleasedPhone());

    expect(getState().track.link).toContain(
      `lessons/${player.queueStore.getState().seriesId}/`,
    );
  });
});
