import { randomUUID } from 'node:crypto';
import type { Test } from 'supertest';
import { getOnlyRow } from '../src/db/database.js';
import { media, type Media } from '../src/features/media/tables.js';
import { createSignedInUser } from './factories.js';
import type { TestServer } from './testServer.js';

interface EditorClient {
  create(path: string, input: object): Test;
  /** Reads the record, then saves it with `changes`, as the back office's form does. */
  update(path: string, changes: object): Promise<Awaited<Test>>;
  remove(path: string): Test;
}

export async function createEditorClient(
  server: TestServer,
): Promise<EditorClient> {
  const { headers } = await createSignedInUser(server, 'editor');
  return {
    create: (path, input) => server.request.post(path).set(headers).send(input),
    async update(path, changes) {
      const record = await server.request.get(path).set(headers).expect(200);
      return server.request
        .put(path)
        .set(headers)
        .send({ ...(record.body as object), ...changes });
    },
    remove: (path) => server.request.delete(path).set(headers),
  };
}

/** A media row without a file, for tests that only read its URL. */
export async function createMediaRow(
  { db }: TestServer,
  kind: Media['kind'],
): Promise<Media> {
  const file = { fileName: 'file', contentType: `${kind}/test`, sizeBytes: 1 };
  return getOnlyRow(
    await db
      .insert(media)
      .values({ id: randomUUID(), kind, ...file })
      .returning(),
  );
}
