import { createTestPlayer } from '../../../dev/testing/createTestPlayer';
import { TEST_API_URL } from '../../../dev/testing/createTestServices';
import {
  createQuranHandlers,
  createSurah,
} from '../../../dev/testing/factories/quran';
import { flushPromises } from '../../../dev/testing/launchServices';
import { getTrackKey } from '../../domain/player/track';
import { createVerseTrack } from '../tracks/verseTracks';

const BASMALA_URL = '/media/basmala/audio.mp3';
const surahs = [
  createSurah(1, { basmalaAudioUrl: null }),
  createSurah(2, { basmalaAudioUrl: BASMALA_URL }),
];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function launchRecitation(options = {}) {
  const phone = await createTestPlayer({
    handlers: createQuranHandlers(surahs),
    ...options,
  });
  return {
    ...phone,
    recitation: phone.services.recitation,

    /** Lets up to `trackCount` tracks play to their end, and returns their keys. */
    async listen(trackCount) {
      const keys = [];
      await flushPromises();
      while (keys.length < trackCount && phone.getState().track) {
        keys.push(getTrackKey(phone.getState().track));
        await phone.finishTrack();
      }
      return keys;
    },
  };
}

function serveRecordings({ adapters }) {
  adapters.fileSystem.serve('audio.mp3', {
    contentType: 'audio/mpeg',
    sizeBytes: 1000,
  });
}

it('goes on to the next surah, after its basmala', async () => {
  const { recitation, listen } = await launchRecitation();

  recitation.playFromVerse(surahs[0], 3);

  expect(await listen(3)).toEqual(['verse:1:3', 'basmala:2:1', 'verse:2:1']);
});

it.each([
  [1, 'basmala:2:1'],
  [2, 'verse:2:2'],
])('from verse %i starts with %s', async (verse, expectedKey) => {
  const { recitation, listen } = await launchRecitation();

  recitation.playFromVerse(surahs[1], verse);

  expect(await listen(1)).toEqual([expectedKey]);
});

it('plays offline a downloaded verse 1 whose basmala is not downloaded', async () => {
  const { device, download, recitation, getState } = await launchRecitation();
  await download(createVerseTrack(surahs[1], surahs[1].verses[0]));
  device.setState({ isOnline: false });

  recitation.playFromVerse(surahs[1], 1);
  await flushPromises();

  expect(getState()).toMatchObject({
    track: { kind: 'verse' },
    status: 'playing',
  });
});

it('resumes a paused verse 1 without its basmala', async () => {
  const { player, recitation, listen } = await launchRecitation();
  recitation.playFromVerse(surahs[1], 1);
  await listen(1);
  player.pause();

  recitation.playFromVerse(surahs[1], 1);

  expect(await listen(1)).toEqual(['verse:2:1']);
});

describe('between two verses', () => {
  it('the next one is already queued as a local file', async () => {
    const phone = await launchRecitation();
    serveRecordings(phone);

    phone.recitation.playFromVerse(surahs[0], 1);
    await flushPromises();

    expect(phone.audio.nextSource).toMatchObject({
      title: 'Verset 2',
      uri: expect.stringMatching(/^file:.*\.mp3$/),
    });
  });

  it('nothing is loaded', async () => {
    const phone = await launchRecitation();
    serveRecordings(phone);
    phone.recitation.playFromVerse(surahs[0], 1);

    await phone.listen(4);

    expect(phone.audio.loadedSources).toHaveLength(1);
    expect(phone.getState()).toMatchObject({
      track: { id: '2:1' },
      status: 'playing',
    });
  });

  it('a timer for the end of the verse stops the sound', async () => {
    const phone = await launchRecitation();
    serveRecordings(phone);
    phone.recitation.playFromVerse(surahs[0], 1);
    await flushPromises();

    phone.player.sleepTimer.set('endOfTrack');
    await flushPromises();

    expect(phone.audio.nextSource).toBeNull();
  });

  it('a network cut pauses the recitation until it ends', async () => {
    const { device, recitation, listen, getState } = await launchRecitation();
    recitation.playFromVerse(surahs[0], 1);
    await flushPromises();
    device.setState({ isOnline: false });
    await listen(1);
    expect(getState().status).toBe('waiting');

    device.setState({ isOnline: true });
    await flushPromises();

    expect(getState()).toMatchObject({
      track: { id: '1:2' },
      status: 'playing',
    });
  });
});

it('finds a verse whose recording was replaced', async () => {
  const { audio, recitation } = await launchRecitation();
  const [verse] = surahs[0].verses;
  audio.missingUris = [`${TEST_API_URL}/media/old.mp3`];

  recitation.playFromVerse(
    { ...surahs[0], verses: [{ ...verse, audioUrl: '/media/old.mp3' }] },
    1,
  );
  await flushPromises();

  expect(audio.source.uri).toBe(TEST_API_URL + verse.audioUrl);
});

describe.each([
  ['streamed', () => {}],
  ['prefetched', serveRecordings],
])('repeats of %s verses', (_, arrange) => {
  it('play each verse that many times, and the basmala once', async () => {
    const phone = await launchRecitation();
    arrange(phone);
    phone.recitation.setVerseRepeatCount(2);

    phone.recitation.playFromVerse(surahs[1], 1);

    expect(await phone.listen(4)).toEqual([
      'basmala:2:1',
      'verse:2:1',
      'verse:2:1',
      'verse:2:2',
    ]);
  });

  it('play a range that many times, then stop', async () => {
    const phone = await launchRecitation();
    arrange(phone);

    phone.recitation.playRange(surahs[0], {
      firstVerse: 2,
      lastVerse: 3,
      repeatCount: 2,
    });

    expect(await phone.listen(9)).toEqual([
      'verse:1:2',
      'verse:1:3',
      'verse:1:2',
      'verse:1:3',
    ]);
    expect(phone.audio.source).toBeNull();
  });
});

it.each([3, 'forever'])(
  'keeps the repeat setting %s after a restart',
  async (count) => {
    const { adapters, recitation } = await launchRecitation();
    recitation.setVerseRepeatCount(count);
    recitation.playFromVerse(surahs[0], 1);
    await flushPromises();

    const { player, listen } = await launchRecitation({
      adapters: { storage: adapters.storage },
    });
    player.togglePlayback();

    expect(await listen(3)).toEqual(['verse:1:1', 'verse:1:1', 'verse:1:1']);
  },
);
