import { readdir } from 'node:fs/promises';
import { request, type ClientRequest } from 'node:http';
import { expect } from 'vitest';
import type { Context } from '../../src/context.js';
import { getUploadDirectory } from '../../src/http/uploads.js';
import { createSignedInUser } from '../factories.js';

export function listTemporaryFiles({ config }: Context): Promise<string[]> {
  return readdir(getUploadDirectory(config));
}

/** Sends the start of a file and never its end. Resolves once the server is writing it. */
export async function startEndlessUpload(
  context: Context,
  url: string,
): Promise<ClientRequest> {
  const { headers } = await createSignedInUser(context, 'editor');
  const upload = request(`${url}/staff/media/recordings`, {
    method: 'POST',
    headers: { ...headers, 'Content-Type': 'multipart/form-data; boundary=b' },
  });
  upload.on('error', () => upload.destroy());
  upload.write(
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a.mp3"\r\n\r\n',
  );
  upload.write(Buffer.alloc(100_000));
  await expect.poll(() => listTemporaryFiles(context)).toHaveLength(1);
  return upload;
}
