import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { createValidationError } from '../../http/errors.js';
import { createMedia, getMediaUrl, type MediaContext } from './storage.js';
import type { Media } from './tables.js';

const MAX_MEGAPIXELS = 60;
const LARGE_VARIANT = { fileName: 'large.webp', maxSide: 1600 };
const THUMBNAIL_VARIANT = { fileName: 'thumbnail.webp', maxSide: 480 };

// libvips would keep deleted uploads open, and no image is decoded twice.
sharp.cache(false);

export interface ImageUrls<Url = string | null> {
  imageUrl: Url;
  thumbnailUrl: Url;
}

export function getImageUrls(id: string): ImageUrls<string>;
export function getImageUrls(id: string | null): ImageUrls;
export function getImageUrls(id: string | null): ImageUrls {
  return {
    imageUrl: id && getMediaUrl({ id, ...LARGE_VARIANT }),
    thumbnailUrl: id && getMediaUrl({ id, ...THUMBNAIL_VARIANT }),
  };
}

/** Applies the EXIF orientation, then re-encodes, which drops all metadata. */
function resizeImage(input: string | Buffer, maxSide: number): Promise<Buffer> {
  return sharp(input, { autoOrient: true, failOn: 'error' })
    .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 82, effort: 2 })
    .toBuffer();
}

export function throwUnreadableImage(): never {
  throw createValidationError({
    file: 'Cette image est illisible ou endommagée.',
  });
}

export interface EncodedImage {
  large: Buffer;
  thumbnail: Buffer;
}

export async function validateImageDimensions(
  input: string | Buffer,
): Promise<void> {
  // The header gives the dimensions without decoding any pixel.
  const { width, height } = await sharp(input, { limitInputPixels: false })
    .metadata()
    .catch(throwUnreadableImage);
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw createValidationError({
      file: `Cette image dépasse ${MAX_MEGAPIXELS} millions de pixels.`,
    });
  }
}

/** Uses no database connection, so several calls can run in parallel inside one transaction. */
export async function encodeImage(
  input: string | Buffer,
): Promise<EncodedImage> {
  await validateImageDimensions(input);
  const large = await resizeImage(input, LARGE_VARIANT.maxSide).catch(
    throwUnreadableImage,
  );
  const thumbnail = await resizeImage(large, THUMBNAIL_VARIANT.maxSide);
  return { large, thumbnail };
}

export function storeEncodedImage(
  context: MediaContext,
  { large, thumbnail }: EncodedImage,
): Promise<Media> {
  return createMedia(context, async (directory) => {
    await writeFile(path.join(directory, LARGE_VARIANT.fileName), large);
    await writeFile(
      path.join(directory, THUMBNAIL_VARIANT.fileName),
      thumbnail,
    );
    return {
      kind: 'image',
      fileName: LARGE_VARIANT.fileName,
      contentType: 'image/webp',
      sizeBytes: large.length,
    };
  });
}

/** Stores an image, given as a file path or as bytes, in its large and thumbnail sizes. */
export async function storeImage(
  context: MediaContext,
  input: string | Buffer,
): Promise<Media> {
  return storeEncodedImage(context, await encodeImage(input));
}
