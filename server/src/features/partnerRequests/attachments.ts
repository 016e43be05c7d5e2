import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Response } from 'express';
import { fileTypeFromFile } from 'file-type';
import sharp from 'sharp';
import type { Config } from '../../config.js';
import { createValidationError } from '../../http/errors.js';
import { MEBIBYTE } from '../../http/uploads.js';
import {
  throwUnreadableImage,
  validateImageDimensions,
} from '../media/images.js';
import type { Attachment } from './tables.js';

const EXTENSIONS = ['pdf', 'jpg', 'png'];
const MAX_BASE_NAME_LENGTH = 80;

/** A sibling of the public media directory, so that `/media` cannot reach it. */
export function getAttachmentDirectory(config: Config): string {
  return path.join(config.mediaDirectory, 'attachments');
}

/** Keeps the sender's name for the file, with the extension that its content calls for. */
function createFileName(originalName: string, extension: string): string {
  const baseName = originalName
    .normalize()
    .replace(/\.[a-z\d]{2,5}$/i, '')
    .replace(/[\p{C}\\/:*?"<>|]/gu, ' ')
    .replace(/^[\s.]+/, '');
  const shortName = [...baseName].slice(0, MAX_BASE_NAME_LENGTH).join('');
  return `${shortName.trim() || 'document'}.${extension}`;
}

/** Applies the EXIF orientation, then re-encodes, which drops the location and all other metadata. */
async function removeImageMetadata(
  filePath: string,
  extension: string,
): Promise<Buffer> {
  await validateImageDimensions(filePath);
  const image = sharp(filePath, { autoOrient: true, failOn: 'error' });
  return (extension === 'png' ? image.png() : image.jpeg({ quality: 88 }))
    .toBuffer()
    .catch(throwUnreadableImage);
}

/** Moves an upload into the attachment directory, or throws a 400 error on the field `file`. */
export async function storeAttachment(
  config: Config,
  uploadPath: string,
  originalName: string,
): Promise<Attachment> {
  const fileType = await fileTypeFromFile(uploadPath);
  if (!fileType || !EXTENSIONS.includes(fileType.ext)) {
    throw createValidationError({
      file: 'Ce fichier n’est pas un PDF, un JPG ou un PNG.',
    });
  }
  if (fileType.ext !== 'pdf') {
    const image = await removeImageMetadata(uploadPath, fileType.ext);
    await writeFile(uploadPath, image);
  }
  const { size } = await stat(uploadPath);
  const directory = getAttachmentDirectory(config);
  const storageKey = randomUUID();
  await mkdir(directory, { recursive: true });
  await rename(uploadPath, path.join(directory, storageKey));
  return {
    storageKey,
    fileName: createFileName(originalName, fileType.ext),
    contentType: fileType.mime,
    sizeBytes: size,
  };
}

export function deleteAttachment(
  config: Config,
  storageKey: string,
): Promise<void> {
  const filePath = path.join(getAttachmentDirectory(config), storageKey);
  return rm(filePath, { force: true });
}

export function sendAttachment(
  config: Config,
  response: Response,
  { storageKey, fileName, contentType }: Attachment,
): void {
  const options = {
    root: getAttachmentDirectory(config),
    // Passed on to the file stream, whose default of 64 KiB costs a thread pool round trip per chunk.
    highWaterMark: MEBIBYTE,
    headers: {
      'Content-Type': contentType,
      'Cache-Control': 'no-store',
      'X-Robots-Tag': 'noindex',
    },
  };
  response.download(storageKey, fileName, options);
}
