import { createTestPlayer } from '../../../dev/testing/createTestPlayer';
import { createTrack } from '../../../dev/testing/factories/lessons';
import { flushPromises } from '../../../dev/testing/launchServices';
import { MINUTE_MS } from '../../domain/time/isoDate';

const first = createTrack('first');
const second = createTrack('second');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startQueue(tracks = [first, second], options = {}) {
  const context = await createTestPlayer();
  await context.playQueue(tracks, options);
  return context;
}

function createVerses(count) {
  return Array.from({ length: count }, (_, index) =>
    createTrack(`2:${index + 1}`, { kind: 'verse' }),
  );
}

const getLoadedTitles = (audio) =>
  audio.loadedSources.map(({ title }) => title);

describe('queue', () => {
  it('marks a track finished and plays the next one', async () => {
    const { finishTrack, getSaved, getState } = await startQueue();

    await finishTrack();

    expect(getSaved('first').isFinished).toBe(true);
    expect(getState()).toMatchObject({ track: second, status: 'playing' });
  });

  it('plays 286 verses in order with no interface mounted, then closes', async () => {
    const verses = createVerses(286);
    const { audio, getState } = await startQueue(verses);
    audio.subscribe((event) => {
      if (event.type === 'playing') audio.emit({ type: 'ended' });
    });

    audio.emit({ type: 'ended' });
    await flushPromises();

    expect(getLoadedTitles(audio)).toEqual(verses.map(({ title }) => title));
    expect(getState().track).toBeNull();
    expect(audio.source).toBeNull();
  });

  it('plays only the second of two quickly tapped episodes', async () => {
    const { audio, player, playQueue } = await createTestPlayer();

    player.playQueue([first, second]);
    await playQueue([first, second], { startIndex: 1 });

    expect(getLoadedTitles(audio)).toEqual([second.title]);
  });

  it('ignores the late events of a replaced track', async () => {
    const { audio, player, getSaved, getState } = await startQueue();

    player.next();
    audio.emit({ type: 'ended' });
    await flushPromises();

    expect(getSaved('second')).toBeUndefined();
    expect(getState()).toMatchObject({ track: second, status: 'playing' });
  });

  it('does not reload the track that is already playing', async () => {
    const { audio, playQueue } = await startQueue();

    await playQueue([second, first], { startIndex: 1 });

    expect(audio.loadedSources).toHaveLength(1);
  });

  describe('offline, before an episode that is not downloaded', () => {
    const third = createTrack('third');

    async function startOfflineQueue() {
      const phone = await createTestPlayer();
      await phone.download(first);
      await phone.download(third);
      phone.device.setState({ isOnline: false });
      await phone.playQueue([first, second, third]);
      return phone;
    }

    it('goes on with the next downloaded one', async () => {
      const { finishTrack, getState } = await startOfflineQueue();

      await finishTrack();

      expect(getState()).toMatchObject({ track: third, status: 'playing' });
    });

    it('plays the next downloaded one on the next command', async () => {
      const { audio, getState } = await startOfflineQueue();

      audio.emitRemoteCommand({ type: 'next' });
      await flushPromises();

      expect(getState()).toMatchObject({ track: third, status: 'playing' });
    });

    it('keeps the skipped episode for later', async () => {
      const { finishTrack, player } = await startOfflineQueue();

      await finishTrack();

      expect(player.queueStore.getState().tracks).toEqual([
        first,
        third,
        second,
      ]);
    });
  });

  it('frees the system player when it is closed', async () => {
    const { audio, player } = await startQueue();

    player.dismiss();
    await flushPromises();

    expect(audio.isOpen).toBe(false);
  });

  it('stops offline at an episode that is not downloaded', async () => {
    const { audio, device, download, playQueue, finishTrack, getState } =
      await createTestPlayer();
    await download(first);
    device.setState({ isOnline: false });
    await playQueue([first, second]);

    await finishTrack();

    expect(getState()).toMatchObject({ track: second, status: 'unavailable' });
    expect(audio.source).toBeNull();
  });

  it.each([
    [3, first],
    [60, second],
  ])(
    'at %i s, previous goes to the start of a track',
    async (positionSec, expectedTrack) => {
      const { player, emitProgress, getState } = await startQueue(
        [first, second],
        { startIndex: 1 },
      );
      emitProgress(positionSec);

      player.previous();

      expect(getState()).toMatchObject({
        track: expectedTrack,
        positionSec: 0,
      });
    },
  );

  it('keeps a playing episode finished once it is marked', async () => {
    const { player, emitProgress, getSaved } = await startQueue();
    emitProgress(60);

    player.setFinished(first, true);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    emitProgress(120);

    expect(getSaved('first').isFinished).toBe(true);
  });

  it('reports a failed single word in a toast, since it has no mini-player', async () => {
    const { audio, playQueue, services, getState } = await createTestPlayer();
    audio.canPlay = false;

    await playQueue([createTrack('word', { kind: 'word' })]);

    expect(services.toastStore.getState().message).toMatch(
      /n’a pas pu être lu/,
    );
    expect(getState().track).toBeNull();
  });

  it('rejects a startIndex outside the queue', async () => {
    const { player } = await createTestPlayer();

    expect(() => player.playQueue([first], { startIndex: -1 })).toThrow(
      RangeError,
    );
  });
});

describe('remote commands', () => {
  it.each([
    [{ type: 'pause' }, { status: 'paused' }],
    [{ type: 'play' }, { status: 'playing', positionSec: 100 }],
    [{ type: 'next' }, { track: second }],
    [{ type: 'seekTo', positionSec: 500 }, { positionSec: 500 }],
    [{ type: 'seekBy', offsetSec: 30 }, { positionSec: 130 }],
    [{ type: 'seekBy', offsetSec: -200 }, { positionSec: 0 }],
    [{ type: 'seekBy', offsetSec: 5000 }, { positionSec: 1800 }],
  ])('applies %j', async (command, expectedState) => {
    const { audio, emitProgress, getState } = await startQueue();
    emitProgress(100);

    audio.emitRemoteCommand(command);
    await flushPromises();

    expect(getState()).toMatchObject(expectedState);
  });
});

describe('speed', () => {
  it('is remembered after a restart', async () => {
    const { player, adapters } = await createTestPlayer();
    player.rateStore.setState({ speech: 1.5 });
    await flushPromises();
    const restarted = await createTestPlayer({
      adapters: { storage: adapters.storage },
    });

    await restarted.playQueue([first]);

    expect(restarted.audio.source.rate).toBe(1.5);
  });

  it('of lessons does not apply to a recitation', async () => {
    const { audio, player, playQueue } = await createTestPlayer();
    player.rateStore.setState({ speech: 2 });

    await playQueue(createVerses(1));

    expect(audio.source.rate).toBe(1);
  });
});

describe('sleep timer', () => {
  it.each([
    [15 * MINUTE_MS - 1, true],
    [15 * MINUTE_MS, false],
  ])(
    'of 15 minutes, after %i ms, leaves isPlaying %s',
    async (elapsedMs, isPlaying) => {
      const { audio, player, emitProgress } = await startQueue();
      player.sleepTimer.set(15);

      jest.advanceTimersByTime(elapsedMs);
      emitProgress(900);
      await flushPromises();

      expect(audio.isPlaying).toBe(isPlaying);
    },
  );

  it('does not stop a playback that starts after it expired', async () => {
    const { audio, player, emitProgress } = await startQueue();
    player.sleepTimer.set(5);
    player.pause();
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

    player.togglePlayback();
    await flushPromises();
    emitProgress(1);
    await flushPromises();

    expect(audio.isPlaying).toBe(true);
  });

  it('is off once it has expired during a pause', async () => {
    const { player } = await startQueue();
    player.sleepTimer.set(5);
    player.pause();

    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

    expect(player.sleepTimer.store.getState().setting).toBeNull();
  });

  it('leaves the next episode paused at the end of the current one', async () => {
    const { audio, player, finishTrack, getState } = await startQueue();
    player.sleepTimer.set('endOfTrack');

    await finishTrack();

    expect(getState()).toMatchObject({ track: second, status: 'paused' });
    expect(audio.isPlaying).toBe(false);
  });
});
