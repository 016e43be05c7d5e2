import { randomUUID } from 'node:crypto';
import { copyFile, readdir, readFile } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { createPngImage, createSignedInUser } from '../../../test/factories.js';
import { createRecording, getFixturePath } from '../../../test/recordings.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { getUploadDirectory } from '../../http/uploads.js';
import { storeRecording } from './recordings.js';
import { getPublicMediaDirectory } from './storage.js';

const server = setUpTestServer();

async function upload(content, fileName = 'cours.mp3', role = 'editor') {
  const { headers } = await createSignedInUser(server, role);
  return server.request
    .post('/staff/media/recordings')
    .set(headers)
    .attach('file', content, fileName);
}

function readFixture(fileName) {
  return readFile(getFixturePath(fileName));
}

function listUploads() {
  return readdir(getUploadDirectory(server.config));
}

describe('POST /staff/media/recordings', () => {
  it.each([
    ['audio.mp3', 'audio', 'audio/mpeg', 2],
    ['audio.m4a', 'audio', 'audio/mp4', 2],
    ['audio-only.mp4', 'audio', 'audio/mp4', 2],
    ['video.mp4', 'video', 'video/mp4', 3],
  ])(
    'describes %s from its content, whatever its name',
    async (fixture, mediaType, mimeType, durationSec) => {
      const content = await readFixture(fixture);

      const { body } = await upload(content, 'Cours n°1.txt');

      expect(body).toMatchObject({
        mediaType,
        mimeType,
        durationSec,
        sizeBytes: content.length,
      });
    },
  );

  it.each(['audio.mp3', 'audio.m4a', 'video.mp4'])(
    'serves %s with the type and size that it declares',
    async (fixture) => {
      const { body } = await upload(await readFixture(fixture));

      await server.request
        .get(body.mediaUrl)
        .expect('Content-Type', body.mimeType)
        .expect('Content-Length', String(body.sizeBytes));
    },
  );

  it('serves a byte range of a recording', async () => {
    const { body } = await upload(await readFixture('video.mp4'));

    await server.request
      .get(body.mediaUrl)
      .set('Range', 'bytes=100-199')
      .expect(206)
      .expect('Content-Range', `bytes 100-199/${body.sizeBytes}`);
  });

  it.each([
    ['a web page', async () => Buffer.from('<html></html>'), /MP3, M4A ou MP4/],
    ['an image', createPngImage, /MP3, M4A ou MP4/],
    ['an empty file', async () => Buffer.alloc(0), /MP3, M4A ou MP4/],
    [
      'a truncated video',
      async () => (await readFixture('video.mp4')).subarray(0, 1000),
      /illisible ou incomplet/,
    ],
  ])('refuses %s named .mp3', async (_name, createContent, message) => {
    const { status, body } = await upload(await createContent());

    expect(status).toBe(400);
    expect(body.fields.file).toMatch(message);
  });

  it('keeps no file of a refused upload', async () => {
    await upload(Buffer.from('not audio'));

    expect(await listUploads()).toEqual([]);
    expect(await readdir(getPublicMediaDirectory(server.config))).toEqual([]);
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

  it('refuses a scholar', async () => {
    const content = await readFixture('audio.mp3');

    const { status } = await upload(content, 'cours.mp3', 'scholar');

    expect(status).toBe(403);
  });
});

describe('GET /staff/media/recordings/{id}', () => {
  it('describes a stored recording', async () => {
    const { headers } = await createSignedInUser(server, 'editor');
    const { id } = await createRecording(server, 'video.mp4');

    const { body } = await server.request
      .get(`/staff/media/recordings/${id}`)
      .set(headers);

    expect(body).toMatchObject({ id, mediaType: 'video', durationSec: 3 });
  });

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
