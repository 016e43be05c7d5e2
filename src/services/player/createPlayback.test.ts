import { createTestPlayer } from '../../../dev/testing/createTestPlayer';
import { createTrack } from '../../../dev/testing/factories/lessons';
import { TEST_API_URL } from '../../../dev/testing/createTestServices';
import { flushPromises } from '../../../dev/testing/launchServices';
import { HOUR_MS } from '../../domain/time/isoDate';
import { savePlaybackProgress } from '../../store/memberRecords/accessors';

const first = createTrack('first');
const second = createTrack('second');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function playUntil(positionSec) {
  const context = await createTestPlayer();
  await context.playQueue([first, second]);
  context.emitProgress(positionSec);
  return context;
}

describe('saved position', () => {
  it('is written every 5 seconds, not on each tick', async () => {
    const { emitProgress, getSaved } = await playUntil(1);
    const savedPositions = new Set();

    for (let positionSec = 2; positionSec <= 12; positionSec += 1) {
      jest.advanceTimersByTime(1000);
      emitProgress(positionSec);
      savedPositions.add(getSaved('first')?.positionSec);
    }

    expect([...savedPositions]).toEqual([undefined, 6, 11]);
  });

  it('returns paused at 754 s after the process dies', async () => {
    const { player, adapters } = await playUntil(754);
    player.pause();
    await flushPromises();

    const restarted = await createTestPlayer({
      adapters: { storage: adapters.storage },
    });

    expect(restarted.getState()).toEqual({
      track: first,
      status: 'paused',
      positionSec: 754,
      durationSec: 1800,
    });
    expect(restarted.audio.source).toBeNull();
  });

  it('is written when a call or an unplugged headset pauses the sound', async () => {
    const { audio, getSaved, getState } = await playUntil(754);

    audio.emit({ type: 'paused' });

    expect(getState().status).toBe('paused');
    expect(getSaved('first').positionSec).toBe(754);
  });

  it('is rewound after a long pause', async () => {
    const { player, audio } = await playUntil(754);
    player.pause();
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    player.togglePlayback();
    await flushPromises();

    expect(audio.source.positionSec).toBe(744);
  });

  it('gives way to a position that another device synced', async () => {
    const { player, audio, services } = await playUntil(754);
    player.pause();
    savePlaybackProgress(services.memberRecords, {
      targetType: 'lesson',
      targetId: 'first',
      positionSec: 1200,
      durationSec: 1800,
      isFinished: false,
    });

    player.togglePlayback();
    await flushPromises();

    expect(audio.source.positionSec).toBe(1200);
  });

  it('survives a tick at 0 while the source loads', async () => {
    const { player, audio, emitProgress, getSaved } = await playUntil(754);
    audio.emit({ type: 'buffering' });

    emitProgress(0);
    player.pause();

    expect(getSaved('first').positionSec).toBe(754);
  });

  it.each([
    [2, true],
    [61, false],
  ])(
    'after %i s of a finished episode has isFinished %s',
    async (heardSec, isFinished) => {
      const { player, playQueue, emitProgress, getSaved } =
        await createTestPlayer();
      player.setFinished(first, true);
      await playQueue([first]);

      for (let sec = 1; sec <= heardSec; sec += 1) emitProgress(sec);
      player.pause();

      expect(getSaved('first')).toMatchObject({
        positionSec: heardSec,
        isFinished,
      });
    },
  );

  it('is not kept for a verse', async () => {
    const { player, playQueue, emitProgress, services } =
      await createTestPlayer();
    await playQueue([createTrack('2:255', { kind: 'verse' })]);

    emitProgress(12);
    player.pause();

    expect(services.memberRecords.getCollection('progress')).toEqual({});
  });
});

describe('network', () => {
  it.each(['buffering', 'failed', 'ended'])(
    'waits without finishing or advancing when a dropped stream reports %s',
    async (type) => {
      const { audio, device, getState, getSaved } = await playUntil(754);
      device.setState({ isOnline: false });

      audio.emit({ type });
      await jest.advanceTimersByTimeAsync(HOUR_MS);

      expect(getState()).toMatchObject({ track: first, status: 'waiting' });
      expect(getSaved('first')).toMatchObject({
        positionSec: 754,
        isFinished: false,
      });
    },
  );

  it('resumes at the same position when the connection returns', async () => {
    const { audio, device, getState } = await playUntil(754);
    device.setState({ isOnline: false });
    audio.emit({ type: 'failed' });

    device.setState({ isOnline: true });
    await flushPromises();

    expect(getState().status).toBe('playing');
    expect(audio.loadedSources.map((source) => source.positionSec)).toEqual([
      0, 754,
    ]);
  });

  it('keeps waiting when the system pauses the stalled stream', async () => {
    const { audio, device, getState } = await playUntil(754);
    device.setState({ isOnline: false });
    audio.emit({ type: 'buffering' });

    audio.emit({ type: 'paused' });

    expect(getState().status).toBe('waiting');
  });

  it('stays silent on reconnection if the user paused while waiting', async () => {
    const { audio, device, player } = await playUntil(754);
    device.setState({ isOnline: false });
    audio.emit({ type: 'failed' });
    player.pause();

    device.setState({ isOnline: true });
    await flushPromises();

    expect(audio.isPlaying).toBe(false);
  });

  it('retries a cut stream three times on a connected device, then fails', async () => {
    const { audio, getState } = await playUntil(754);
    audio.canPlay = false;

    audio.emit({ type: 'failed' });
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(audio.loadedSources).toHaveLength(4);
    expect(getState()).toMatchObject({ status: 'failed', positionSec: 754 });
  });

  it.each([
    [14_999, 'buffering'],
    [15_000, 'failed'],
  ])(
    'after %i ms of a stream that sends nothing is %s',
    async (elapsedMs, status) => {
      const { audio, playQueue, getState } = await createTestPlayer();
      audio.isStalled = true;
      await playQueue([first]);

      await jest.advanceTimersByTimeAsync(elapsedMs - 1000);
      audio.emit({ type: 'buffering' });
      await jest.advanceTimersByTimeAsync(1000);

      expect(getState().status).toBe(status);
    },
  );

  it('moves to the file downloaded meanwhile when the stream times out', async () => {
    const { audio, download, getState } = await playUntil(754);
    audio.emit({ type: 'buffering' });
    await download(first);

    await jest.advanceTimersByTimeAsync(15_000);

    expect(getState()).toMatchObject({ status: 'playing', positionSec: 754 });
  });

  it('plays again after a failure', async () => {
    const { audio, player, playQueue, getState } = await createTestPlayer();
    audio.canPlay = false;
    await playQueue([first]);
    expect(getState().status).toBe('failed');
    audio.canPlay = true;

    player.togglePlayback();
    await flushPromises();

    expect(getState().status).toBe('playing');
  });

  it('fails and reports the error when the system refuses to load', async () => {
    const { audio, adapters, playQueue, getState } = await createTestPlayer();
    const error = new Error('android_cannot_setup_player_in_background');
    audio.load = () => Promise.reject(error);

    await playQueue([first]);

    expect(getState().status).toBe('failed');
    expect(adapters.errorReporter.errors).toEqual([error]);
  });
});

describe('source', () => {
  it('is the server when the track is not downloaded', async () => {
    const { audio } = await playUntil(0);

    expect(audio.source.uri).toBe(`${TEST_API_URL}/media/first.mp3`);
  });

  it('is the downloaded file when there is one', async () => {
    const { audio, download, playQueue } = await createTestPlayer();
    await download(first);

    await playQueue([first]);

    expect(audio.source.uri).toMatch(/^file:/);
  });

  it.each(['buffering', 'failed'])(
    'becomes the file downloaded meanwhile when the stream reports %s offline',
    async (type) => {
      const { audio, device, download, getState } = await playUntil(754);
      await download(first);
      device.setState({ isOnline: false });

      audio.emit({ type });
      await flushPromises();

      expect(audio.source).toMatchObject({
        uri: expect.stringMatching(/^file:/),
        positionSec: 754,
      });
      expect(getState().status).toBe('playing');
    },
  );
});
