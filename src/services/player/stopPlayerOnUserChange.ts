import type { SessionStore } from '../../store/sessionStore';
import type { Player } from './createPlayer';

/** A member's track and position must not be shown to the next user, or saved as that user's. */
export function stopPlayerOnUserChange(
  player: Player,
  sessionStore: SessionStore,
): void {
  // The store changes before the records' owner does, so the last position is saved as the member's.
  sessionStore.subscribe(({ user }, previous) => {
    if (!previous.user || previous.user.id === user?.id) return;
    player.dismiss();
    player.video.stop();
  });
}
