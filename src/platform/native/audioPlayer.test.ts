import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const METHOD_NAMES = [
  'setupPlayer',
  'updateOptions',
  'load',
  'add',
  'remove',
  'removeUpcomingTracks',
  'getActiveTrackIndex',
  'seekTo',
  'setRate',
  'play',
  'reset',
  'stopService',
];
const nativeModule = Object.fromEntries(
  METHOD_NAMES.map((name) => [name, jest.fn()]),
);

// The library reads the platform and its native module when it is imported.
jest.replaceProperty(Platform, 'OS', 'android');
NativeModules.TrackPlayerModule = nativeModule;
const { createNativeAudioPlayer } = jest.requireActual('./audioPlayer');

const createSource = (uri) => ({
  uri,
  title: uri,
  artist: '',
  positionSec: 0,
  rate: 1,
});
const player = createNativeAudioPlayer();

beforeEach(async () => {
  await player.load(createSource('file:///1.mp3'));
  jest.clearAllMocks();
});

it('reports once that the library has gone on to the next source', async () => {
  const listener = jest.fn();
  const unsubscribe = player.subscribe(listener);
  await player.setNextSource(createSource('file:///2.mp3'));
  const [[track]] = nativeModule.add.mock.lastCall;

  DeviceEventEmitter.emit('playback-active-track-changed', { track });
  DeviceEventEmitter.emit('playback-active-track-changed', { track });
  unsubscribe();

  expect(listener.mock.calls).toEqual([
    [{ type: 'ended', nextUri: 'file:///2.mp3' }],
  ]);
});

it('removes the played track from the queue of the library', async () => {
  await player.setNextSource(createSource('file:///2.mp3'));
  nativeModule.getActiveTrackIndex.mockResolvedValueOnce(1);

  await player.setNextSource(createSource('file:///3.mp3'));

  expect(nativeModule.remove).toHaveBeenCalledWith([0]);
});

it('drops the next source when another one is loaded', async () => {
  await player.setNextSource(createSource('file:///2.mp3'));

  await player.load(createSource('file:///9.mp3'));

  expect(nativeModule.removeUpcomingTracks).toHaveBeenCalledTimes(1);
});

it('ignores a late report that a dropped source has started', async () => {
  const listener = jest.fn();
  const unsubscribe = player.subscribe(listener);
  await player.setNextSource(createSource('file:///2.mp3'));
  const [[track]] = nativeModule.add.mock.lastCall;
  await player.load(createSource('file:///9.mp3'));

  DeviceEventEmitter.emit('playback-active-track-changed', { track });
  unsubscribe();

  expect(listener).not.toHaveBeenCalled();
});

it('stops the service when it is closed, and starts it again at the next load', async () => {
  await player.close();
  await player.load(createSource('file:///1.mp3'));

  expect(nativeModule.stopService).toHaveBeenCalledTimes(1);
  expect(nativeModule.setupPlayer).toHaveBeenCalledTimes(1);
});
