import { crc32, deflateSync, gzipSync } from 'node:zlib';
import { MEBIBYTE } from '../../src/http/uploads.js';
import type { Fields } from './samples.js';
import { serializeJson } from './values.js';

export const MULTIPART_TYPE = 'multipart/form-data';
export const JSON_TYPE = 'application/json';

export interface Body {
  content: string | Buffer;
  headers: Record<string, string>;
}

interface FilePart {
  fieldName?: string;
  content: string | Buffer;
}

function encodeMultipart(fields: Fields, files: FilePart[] = []): Body {
  const header = '--boundary\r\nContent-Disposition: form-data; name=';
  const parts = [
    ...Object.entries(fields).map(
      ([name, value]) => `${header}"${name}"\r\n\r\n${value}\r\n`,
    ),
    ...files.flatMap(({ fieldName = 'file', content }) => [
      `${header}"${fieldName}"; filename="a.png"\r\n\r\n`,
      content,
      '\r\n',
    ]),
    '--boundary--\r\n',
  ];
  return {
    content: Buffer.concat(parts.map((part) => Buffer.from(part))),
    headers: { 'Content-Type': `${MULTIPART_TYPE}; boundary=boundary` },
  };
}

export function encodeBody(mediaType: string, value: unknown): Body {
  if (mediaType === MULTIPART_TYPE) return encodeMultipart(value as Fields);
  const content =
    mediaType === JSON_TYPE
      ? serializeJson(value)
      : new URLSearchParams(value as Record<string, string>).toString();
  return { content, headers: { 'Content-Type': mediaType } };
}

function createPngChunk(type: string, data: Buffer): Buffer {
  const chunk = Buffer.alloc(data.length + 12);
  chunk.writeUInt32BE(data.length);
  chunk.write(type, 4);
  data.copy(chunk, 8);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), data.length + 8);
  return chunk;
}

/** A valid black square at one bit per pixel. `side` is a multiple of 8. */
function createBlankPng(side: number): Buffer {
  const header = Buffer.alloc(13);
  header.writeUInt32BE(side);
  header.writeUInt32BE(side, 4);
  header.writeUInt8(1, 8);
  return Buffer.concat([
    Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
    createPngChunk('IHDR', header),
    createPngChunk('IDAT', deflateSync(Buffer.alloc((side / 8 + 1) * side))),
    createPngChunk('IEND', Buffer.alloc(0)),
  ]);
}

const SMALL_PNG = createBlankPng(800);
const DECOMPRESSION_BOMB_PNG = createBlankPng(16_000);
const OVERSIZED_TEXT = ' '.repeat(2 * MEBIBYTE);
const DECOMPRESSION_BOMB_GZIP = gzipSync(Buffer.alloc(50 * MEBIBYTE, ' '));

function listMalformedUploads(fields: Fields): Record<string, Body> {
  const file = { content: SMALL_PNG };
  const { content, headers } = encodeMultipart(fields, [file]);
  const attach = (fileContent: string | Buffer) =>
    encodeMultipart(fields, [{ content: fileContent }]);
  return {
    'no boundary': { content, headers: { 'Content-Type': MULTIPART_TYPE } },
    'a truncated body': { content: content.slice(0, -40), headers },
    'a malformed part': { content: '--boundary\r\n\0\r\n\r\n', headers },
    'a JSON body': encodeBody(JSON_TYPE, fields),
    'two files': encodeMultipart(fields, [file, file]),
    'an unknown file field': encodeMultipart(fields, [
      { ...file, fieldName: 'other' },
    ]),
    'a nameless field': encodeMultipart({ '': 'a' }),
    'a deep field name': encodeMultipart({ [`id${'[a]'.repeat(2000)}`]: 'a' }),
    'a huge array index': encodeMultipart({ 'id[4294967294]': 'a' }),
    'an oversized field': encodeMultipart({ id: OVERSIZED_TEXT }),
    'an empty file': attach(''),
    'a text file': attach('text'),
    'a truncated image': attach(SMALL_PNG.subarray(0, 60)),
    'a truncated MP3 tag': attach(Buffer.from('ID3\x04\0\0\x7f\x7f\x7f\x7f')),
    'a decompression bomb': attach(DECOMPRESSION_BOMB_PNG),
    'a file of 21 MiB': attach(Buffer.alloc(21 * MEBIBYTE)),
  };
}

/** Bodies that are wrong as a whole, by description. `fields` is a valid body. */
export function listMalformedBodies(
  mediaType: string,
  fields: Fields,
): Record<string, Body> {
  if (mediaType === MULTIPART_TYPE) return listMalformedUploads(fields);
  const { content, headers } = encodeBody(mediaType, fields);
  const gzipHeaders = { ...headers, 'Content-Encoding': 'gzip' };
  return {
    'malformed text': { content: '{"a":%E0%A4%A', headers },
    null: { content: 'null', headers },
    'an oversized body': { content: content + OVERSIZED_TEXT, headers },
    'corrupt gzip': { content, headers: gzipHeaders },
    'a gzip bomb': { content: DECOMPRESSION_BOMB_GZIP, headers: gzipHeaders },
    'an unknown charset': {
      content,
      headers: { 'Content-Type': `${mediaType}; charset=unknown` },
    },
  };
}
