import { addNextTrack } from '../domain/player/queue';
import type { Track } from '../domain/player/track';
import { t } from '../i18n';
import { useTrackStatus } from './usePlayer';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** The action of "Lire ensuite". Null while `track` is the current one. */
export function usePlayNext(track: Track): (() => void) | null {
  const { player } = useServices();
  const showToast = useToast();
  if (useTrackStatus(track).isCurrent) return null;
  return () => {
    player.updateQueue((queue) => addNextTrack(queue, track));
    showToast(t('player.queue.added', { title: track.title }));
  };
}
