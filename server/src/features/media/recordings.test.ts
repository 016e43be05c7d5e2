import { randomUUID } from 'node:crypto';
import { copyFile, readdir } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { createSignedInUser } from '../../../test/factories.js';
import {
  createRecording,
  getFixturePath,
  readUploadedRecording,
  uploadRecording,
} from '../../../test/recordings.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { getUploadDirectory } from '../../http/uploads.js';
import { storeRecording, toRecording } from './recordings.js';

const server = setUpTestServer();

function listUploads() {
  return readdir(getUploadDirectory(server.config));
}

describe('a stored recording', () => {
  it.each([
    ['audio.mp3', 'audio', 'audio/mpeg', 2],
    ['audio.m4a', 'audio', 'audio/mp4', 2],
    ['audio-only.mp4', 'audio', 'audio/mp4', 2],
    ['video.mp4', 'video', 'video/mp4', 3],
  ])(
    'is described from the content of %s',
    async (fixture, mediaType, mimeType, durationSec) => {
      const { id } = await createRecording(server, fixture);

      expect(await readUploadedRecording(server, id)).toMatchObject({
        status: 'ready',
        mediaType,
        mimeType,
        durationSec,
      });
    },
  );

  it.each(['audio.mp3', 'audio.m4a', 'video.mp4'])(
    'is served with the type and size that %s declares',
    async (fixture) => {
      const { mediaUrl, mimeType, sizeBytes } = toRecording(
        await createRecording(server, fixture),
      );

      await server.request
        .get(mediaUrl)
        .expect('Content-Type', mimeType)
        .expect('Content-Length', String(sizeBytes));
    },
  );

  it('is served by byte range', async () => {
    const { mediaUrl, sizeBytes } = toRecording(
      await createRecording(server, 'video.mp4'),
    );

    await server.request
      .get(mediaUrl)
      .set('Range', 'bytes=100-199')
      .expect(206)
      .expect('Content-Range', `bytes 100-199/${sizeBytes}`);
  });
});

describe('POST /staff/media/recordings', () => {
  it('keeps no file of a refused upload', async () => {
    await uploadRecording(server, Buffer.from('not audio'));

    expect(await listUploads()).toEqual([]);
  });

  it('keeps no file of an aborted upload', async () => {
    const { headers } = await createSignedInUser(server, 'editor');
    const request = createRequest(`${server.url}/staff/media/recordings`, {
      method: 'POST',
      headers: {
        ...headers,
        'Content-Type': 'multipart/form-data; boundary=b',
      },
    });
    const errorReceived = new Promise((resolve) =>
      request.on('error', resolve),
    );
    request.write(
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a.mp3"\r\n\r\n',
    );
    request.write(Buffer.alloc(100_000));
    await expect.poll(listUploads).toHaveLength(1);

    request.destroy();
    await errorReceived;

    await expect.poll(listUploads).toEqual([]);
  });
});

describe('GET /staff/media/recordings/{id}', () => {
  it('answers 404 for an unknown id', async () => {
    const { headers } = await createSignedInUser(server, 'editor');

    await server.request
      .get(`/staff/media/recordings/${randomUUID()}`)
      .set(headers)
      .expect(404);
  });
});

describe('storeRecording', () => {
  it('reads an M4A file that is named .mp3', async () => {
    const sourcePath = path.join(server.config.mediaDirectory, '001001.mp3');
    await copyFile(getFixturePath('audio.m4a'), sourcePath);

    const recording = await storeRecording(server, sourcePath);

    expect(recording).toMatchObject({
      contentType: 'audio/mp4',
      durationSec: 2,
    });
  });
});
