import type { Track } from '../../domain/player/track';
import { t } from '../../i18n';
import type { DivineName } from '../queries/divineNameQueries';

/** One track for each of `names` that has audio. */
export function createNameTracks(names: DivineName[]): Track[] {
  return names.flatMap(({ id, number, transliteration, audioUrl }) =>
    audioUrl === null
      ? []
      : {
          kind: 'name',
          id,
          title: transliteration,
          collectionTitle: t('names.title'),
          mediaUrl: audioUrl,
          artwork: { tint: 'green', icon: 'star-four-points' },
          link: `oulfa://names/${number}`,
        },
  );
}
