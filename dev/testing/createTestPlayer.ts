import type { Track } from '../../src/domain/player/track';
import { getPlaybackProgress } from '../../src/store/memberRecords/accessors';
import {
  createTestServices,
  TEST_API_URL,
  type TestOptions,
} from './createTestServices';
import { flushPromises } from './launchServices';

/** The real player on in-memory stand-ins, with the steps that its tests share. */
export async function createTestPlayer(options?: TestOptions) {
  const testServices = createTestServices(options);
  const { services, adapters } = testServices;
  const { player, downloads, memberRecords } = services;
  const audio = adapters.audioPlayer;
  await services.waitUntilLoaded();

  return {
    ...testServices,
    player,
    audio,
    getState: player.playbackStore.getState,
    getSaved: (id: string) => getPlaybackProgress(memberRecords, 'lesson', id),

    async playQueue(...args: Parameters<typeof player.playQueue>) {
      player.playQueue(...args);
      await flushPromises();
    },

    emitProgress(positionSec: number) {
      audio.emit({ type: 'progress', positionSec, durationSec: 1800 });
    },

    async finishTrack() {
      audio.emit({ type: 'progress', positionSec: 1800, durationSec: 1800 });
      audio.emit({ type: 'ended' });
      await flushPromises();
    },

    async download({ id, title, mediaUrl }: Track) {
      const file = { contentType: 'audio/mpeg', sizeBytes: 1000 };
      adapters.fileSystem.serve(`${TEST_API_URL}${mediaUrl}`, file);
      downloads.enqueue([
        {
          id,
          title,
          version: mediaUrl,
          group: { id: 'group', title, tint: 'green' },
          files: [{ url: mediaUrl, mimeType: 'audio/mpeg', sizeBytes: 1000 }],
        },
      ]);
      await flushPromises();
    },
  };
}
