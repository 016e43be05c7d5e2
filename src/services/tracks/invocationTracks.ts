import { getOccasionTint } from '../../domain/invocations/getOccasionTint';
import type { Track } from '../../domain/player/track';
import type { Invocation, Occasion } from '../queries/invocationQueries';

/** Null for an invocation that has no recording. */
export function createInvocationTrack(
  occasion: Occasion,
  { id, title, audioUrl }: Invocation,
): Track | null {
  if (audioUrl === null) return null;
  return {
    kind: 'invocation',
    id,
    title,
    collectionTitle: occasion.title,
    mediaUrl: audioUrl,
    artwork: { tint: getOccasionTint(occasion), icon: occasion.icon },
    link: `oulfa://invocations/${occasion.id}/${id}`,
  };
}
