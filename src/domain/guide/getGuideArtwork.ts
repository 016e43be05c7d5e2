import type { Schemas } from '../api/schemas';
import type { Artwork } from '../player/track';

const TYPE_ARTWORK = {
  reminder: { tint: 'gold', icon: 'format-quote-close' },
  audio: { tint: 'clay', icon: 'headphones' },
  video: { tint: 'blue', icon: 'play' },
  illustrated: { tint: 'green', icon: 'image-multiple-outline' },
} as const;

function getImageUrl(item: Schemas['GuideItem']): string | null | undefined {
  if (item.type === 'illustrated') return item.steps[0]?.thumbnailUrl;
  return item.type === 'video' ? item.posterUrl : null;
}

export function getGuideArtwork(item: Schemas['GuideItem']): Artwork {
  return { ...TYPE_ARTWORK[item.type], imageUrl: getImageUrl(item) };
}
