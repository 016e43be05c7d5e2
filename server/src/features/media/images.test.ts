import { readdir } from 'node:fs/promises';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createPngImage, createSignedInUser } from '../../../test/factories.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { getUploadDirectory, MEBIBYTE } from '../../http/uploads.js';
import { storeImage } from './images.js';
import { getMediaUrl } from './storage.js';

const server = setUpTestServer();

async function uploadImage(bytes) {
  const editor = await createSignedInUser(server, 'editor');
  return server.request
    .post('/staff/media/images')
    .set(editor.headers)
    .attach('file', bytes, 'été.png');
}

async function readMetadata(url) {
  return sharp((await server.request.get(url).expect(200)).body).metadata();
}

/** A small PNG whose header declares 2.5 billion pixels. */
async function createDecompressionBomb() {
  const bytes = await createPngImage();
  bytes.writeUInt32BE(50_000, 16);
  bytes.writeUInt32BE(50_000, 20);
  bytes.writeUInt32BE(crc32(bytes.subarray(12, 29)), 29);
  return bytes;
}

describe('upload', () => {
  it('stores a large size and a thumbnail', async () => {
    const { body } = await uploadImage(await createPngImage(2000, 500));

    expect(await readMetadata(body.imageUrl)).toMatchObject({
      width: 1600,
      height: 400,
    });
    expect(
      await readMetadata(`/media/${body.id}/thumbnail.webp`),
    ).toMatchObject({ width: 480, height: 120 });
  });

  it('applies the orientation and removes the metadata of a photo', async () => {
    const photo = await sharp(await createPngImage(40, 30))
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 0/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();

    const { width, height, exif } = await readMetadata(
      (await uploadImage(photo)).body.imageUrl,
    );

    expect({ width, height, exif }).toEqual({
      width: 30,
      height: 40,
      exif: undefined,
    });
  });

  it.each([
    ['HTML', async () => Buffer.from('<html></html>'), 400, 'JPG, PNG ou WebP'],
    [
      'SVG',
      async () => Buffer.from('<svg width="1" height="1"/>'),
      400,
      'JPG, PNG ou WebP',
    ],
    ['an empty file', async () => Buffer.alloc(0), 400, 'JPG, PNG ou WebP'],
    [
      'a truncated image',
      async () => (await createPngImage(800, 800)).subarray(0, 300),
      400,
      'endommagée',
    ],
    [
      'a decompression bomb',
      createDecompressionBomb,
      400,
      'millions de pixels',
    ],
    [
      'more than 20 MiB',
      async () => Buffer.alloc(20 * MEBIBYTE + 1),
      413,
      'dépasse 20',
    ],
  ])(
    'refuses %s and keeps no file',
    async (_name, createBytes, status, reason) => {
      const response = await uploadImage(await createBytes());

      expect(response.status).toBe(status);
      expect(response.body.fields.file).toContain(reason);
      expect(await readdir(getUploadDirectory(server.config))).toEqual([]);
    },
  );

  it.each([
    ['JSON', 'application/json', '{}'],
    [
      'a truncated form',
      'multipart/form-data; boundary=x',
      '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nab',
    ],
  ])('refuses %s', async (_name, contentType, body) => {
    const { headers } = await createSignedInUser(server, 'editor');

    await server.request
      .post('/staff/media/images')
      .set(headers)
      .type(contentType)
      .send(body)
      .expect(400);
  });
});

describe('download', () => {
  async function createImageUrl() {
    return getMediaUrl(await storeImage(server, await createPngImage()));
  }

  it('is immutable and revalidates by ETag', async () => {
    const url = await createImageUrl();

    const { headers } = await server.request
      .get(url)
      .expect('Cache-Control', /immutable/);

    await server.request
      .get(url)
      .set('If-None-Match', headers.etag)
      .expect(304);
  });

  it('serves a byte range', async () => {
    const response = await server.request
      .get(await createImageUrl())
      .set('Range', 'bytes=8-11')
      .expect(206);

    expect(String(response.body)).toBe('WEBP');
  });

  it('refuses a range beyond the file', async () => {
    await server.request
      .get(await createImageUrl())
      .set('Range', 'bytes=999999-')
      .expect(416);
  });

  it.each(['other.webp', '..%2F..%2Fuploads'])(
    'answers 404 for the file name %s',
    async (fileName) => {
      const url = (await createImageUrl()).replace('large.webp', fileName);

      await server.request
        .get(url)
        .expect(404)
        .expect('Cache-Control', 'no-store');
    },
  );
});
