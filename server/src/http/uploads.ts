import { rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import type { Config } from '../config.js';
import { isDiskFullError, requireDiskSpace } from './diskSpace.js';
import { ApiError, createValidationError } from './errors.js';

export type UploadedFile = Pick<
  Express.Multer.File,
  'path' | 'size' | 'originalname'
>;

export const MEBIBYTE = 1024 * 1024;

/** Inside the media directory, so that keeping an upload is a rename. */
export function getUploadDirectory(config: Config): string {
  return path.join(config.mediaDirectory, 'uploads');
}

function convertUploadError(error: unknown, maxBytes: number): unknown {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    const message = `Le fichier dépasse ${Math.round(maxBytes / MEBIBYTE)} Mo.`;
    return new ApiError(413, 'file_too_large', message, { file: message });
  }
  // An error of `write` has no path, and a socket that is being read raises none.
  const isFileSystemError =
    isDiskFullError(error) ||
    (error instanceof Error &&
      ('path' in error || ('syscall' in error && error.syscall === 'write')));
  return isFileSystemError
    ? error
    : new ApiError(400, 'bad_request', 'L’envoi du fichier est incomplet.');
}

/** Returns a function that streams a multipart body to `request.file` and `request.body`. */
export function createUploadParser(
  config: Config,
  maxBytes: number,
): (request: Request, response: Response) => Promise<void> {
  const parseMultipart = promisify(
    multer({
      dest: getUploadDirectory(config),
      defParamCharset: 'utf8',
      fileFilter(request, _file, callback) {
        const bodyBytes = Number(request.get('Content-Length') ?? 0);
        requireDiskSpace(config, Math.min(bodyBytes, maxBytes)).then(
          () => callback(null, true),
          callback,
        );
      },
      limits: { fileSize: maxBytes, files: 1, fields: 20, fieldSize: 65_536 },
    }).single('file'),
  );
  return async (request, response) => {
    try {
      await parseMultipart(request, response);
    } catch (error) {
      throw convertUploadError(error, maxBytes);
    }
  };
}

export async function deleteUploadedFile(request: Request): Promise<void> {
  if (request.file) await rm(request.file.path, { force: true });
}

export function requireFile(file: UploadedFile | undefined): UploadedFile {
  if (!file) throw createValidationError({ file: 'Choisissez un fichier.' });
  return file;
}
