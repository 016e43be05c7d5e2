import { fileTypeFromFile } from 'file-type';
import { z } from 'zod';
import { createValidationError } from '../../http/errors.js';
import type { AddRoute } from '../../http/route.js';
import { MEBIBYTE, requireFile } from '../../http/uploads.js';
import { storeImage } from './images.js';
import { getMediaUrl, getPublicMediaDirectory } from './storage.js';

const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

export function registerMediaRoutes(addRoute: AddRoute): void {
  addRoute({
    method: 'get',
    path: '/media/{id}/{fileName}',
    summary: 'Stream a media file, with Range and ETag support',
    role: 'visitor',
    params: z.object({
      id: z.uuid(),
      fileName: z.string().regex(/^[a-z]{1,20}\.[a-z0-9]{1,5}$/),
    }),
    produces: 'application/octet-stream',
    async handle({ config, params, response }) {
      response.sendFile(`${params.id}/${params.fileName}`, {
        root: getPublicMediaDirectory(config),
        maxAge: '1y',
        immutable: true,
      });
    },
  });

  addRoute({
    method: 'post',
    path: '/staff/media/images',
    summary: 'Upload a JPEG, PNG or WebP image',
    role: 'editor',
    upload: { maxBytes: 20 * MEBIBYTE },
    response: z
      .object({ id: z.uuid(), imageUrl: z.string() })
      .meta({ id: 'UploadedImage' }),
    status: 201,
    async handle({ db, config, file }) {
      const filePath = requireFile(file).path;
      const fileType = await fileTypeFromFile(filePath);
      if (!IMAGE_TYPES.includes(fileType?.mime ?? '')) {
        throw createValidationError({
          file: 'Choisissez une image JPG, PNG ou WebP.',
        });
      }
      const image = await storeImage({ db, config }, filePath);
      return { id: image.id, imageUrl: getMediaUrl(image) };
    },
  });
}
