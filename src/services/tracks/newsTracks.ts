import { CATEGORY_ARTWORK } from '../../domain/news/categoryArtwork';
import type { Track } from '../../domain/player/track';
import { t } from '../../i18n';
import type { NewsItem } from '../queries/newsQueries';
import { toTrackMedia } from './recordingFields';

/** Null for an item without a recording. */
export function createNewsTrack(item: NewsItem): Track | null {
  const { id, title, category, imageUrl, recording } = item;
  return (
    recording && {
      kind: 'news',
      id,
      title,
      collectionTitle: t('news.title'),
      ...toTrackMedia(recording),
      link: `oulfa://news/${id}`,
      artwork: { ...CATEGORY_ARTWORK[category], imageUrl },
    }
  );
}
