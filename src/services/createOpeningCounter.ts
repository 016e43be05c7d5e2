import pLimit from 'p-limit';
import uuid from 'react-native-uuid';
import { MAX_OPENINGS_PER_REQUEST } from '../domain/api/rules.generated';
import { createOpeningStore, type Opening } from '../store/openingStore';
import { hasStatus } from './api/ApiError';
import type { CoreServices } from './createCoreServices';
import type { DeviceService } from './createDeviceService';
import type { Player } from './player/createPlayer';

export interface OpeningCounter {
  /** Adds one to the item's total, at most once for each launch. Offline, it is sent later. */
  count(itemType: Opening['itemType'], itemId: string): void;
}

/** Also counts each episode that starts to play. */
export function createOpeningCounter(
  { api, lifecycle, storeContext, reportError }: CoreServices,
  device: DeviceService,
  player: Player,
): OpeningCounter {
  const store = createOpeningStore(storeContext);
  const countedItemIds = new Set<string>();
  const limit = pLimit(1);

  async function sendOpenings(): Promise<void> {
    const items = store.getState().unsentOpenings;
    if (items.length === 0) return;
    await device.register();
    await api.post('/openings', { body: { items } }).catch((error: unknown) => {
      // An invalid opening would be refused for ever, and the others with it.
      if (!hasStatus(error, 400)) throw error;
    });
    store.setState(({ unsentOpenings }) => ({
      unsentOpenings: unsentOpenings.filter(
        (opening) => !items.includes(opening),
      ),
    }));
  }

  function count(itemType: Opening['itemType'], itemId: string): void {
    if (countedItemIds.has(itemId)) return;
    countedItemIds.add(itemId);
    store.setState(({ unsentOpenings }) => ({
      unsentOpenings: [
        ...unsentOpenings,
        { id: uuid.v4(), itemType, itemId },
      ].slice(-MAX_OPENINGS_PER_REQUEST),
    }));
    limit(sendOpenings).catch(reportError);
  }

  lifecycle.addRefreshTask(() => limit(sendOpenings));
  for (const playbackStore of [
    player.playbackStore,
    player.video.playbackStore,
  ]) {
    playbackStore.subscribe(({ track, status }) => {
      if (track?.kind === 'lesson' && status === 'playing')
        count('lesson', track.id);
    });
  }

  return { count };
}
