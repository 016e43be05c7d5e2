import { statfs } from 'node:fs/promises';
import type { Config } from '../config.js';

/** A full file system, or an exhausted quota. */
const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT'];

export function isDiskFullError(error: unknown): boolean {
  return (
    error instanceof Error &&
    'code' in error &&
    DISK_FULL_CODES.includes(String(error.code))
  );
}

/** Throws ENOSPC unless `sizeBytes` fit on the media disk without using its reserve. */
export async function requireDiskSpace(
  { mediaDirectory, mediaReserveBytes }: Config,
  sizeBytes = 0,
): Promise<void> {
  const { bavail, bsize } = await statfs(mediaDirectory);
  const freeBytes = bavail * bsize;
  const requiredBytes = mediaReserveBytes + sizeBytes;
  if (freeBytes >= requiredBytes) return;
  const message = `MEDIA_DIRECTORY has ${freeBytes} free bytes, ${requiredBytes} are required`;
  throw Object.assign(new Error(message), { code: 'ENOSPC' });
}
