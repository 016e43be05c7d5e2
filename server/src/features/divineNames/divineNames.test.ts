import { beforeEach, expect, it } from 'vitest';
import {
  createEditorClient,
  createMediaRow,
} from '../../../test/editorClient.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { getContentId } from '../content/ledger.js';
import { divineNamesFeature } from './feature.js';
import type { DivineName } from './schemas.js';

const server = setUpTestServer();
const namePath = `/staff/divine-names/${getContentId('divineName', 'name-2')}`;

beforeEach(() => divineNamesFeature.loadContent?.(server));

async function listNames(): Promise<DivineName[]> {
  return (await server.request.get('/divine-names').expect(200)).body.items;
}

it('lists the 99 names by number', async () => {
  const numbers = (await listNames()).map(({ number }) => number);

  expect(numbers).toEqual(Array.from({ length: 99 }, (_, index) => index + 1));
});

it('serves the audio that an editor attached', async () => {
  const editor = await createEditorClient(server);
  const audio = await createMediaRow(server, 'audio');

  await editor.update(namePath, { audioId: audio.id });

  expect((await listNames())[1]?.audioUrl).toBe(`/media/${audio.id}/file`);
});

it('ignores a change of number', async () => {
  const editor = await createEditorClient(server);

  const response = await editor.update(namePath, { number: 100 });

  expect(response.body.number).toBe(2);
});

it('has no route that deletes a name', async () => {
  const editor = await createEditorClient(server);

  await editor.remove(namePath).expect(404);
});
