import path from 'node:path';
import { LRUCache } from 'lru-cache';
import sharp from 'sharp';
import { LOGO_SHAPES } from '../../http/htmlPage.js';

/** The size that messaging apps and social networks show uncropped. */
export const PREVIEW_SIZE = { width: 1200, height: 630 };

const LOGO_IMAGE = Buffer.from(
  `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="630" viewBox="-70 -13 240 126">
  <rect x="-70" y="-13" width="240" height="126" fill="#21463C"/>${LOGO_SHAPES}</svg>`,
);
const LOGO_KEY = 'logo';

/** Keyed by file path. Concurrent misses share one encoding. */
const previews = new LRUCache<string, Buffer>({
  max: 50,
  fetchMethod: (key) =>
    sharp(key === LOGO_KEY ? LOGO_IMAGE : key)
      .resize(PREVIEW_SIZE)
      .flatten({ background: '#F7F3E9' })
      .jpeg()
      .toBuffer(),
});

/** The cover as JPEG, because not every link preview reads WebP, or the logo for an item without one. */
export function getPreviewImage(
  publicMediaDirectory: string,
  imageUrl: string | null,
): Promise<Buffer> {
  const filePath =
    imageUrl &&
    path.join(publicMediaDirectory, path.relative('/media', imageUrl));
  return previews.forceFetch(filePath ?? LOGO_KEY);
}
