import { beforeEach, expect, it } from 'vitest';
import { createEditorClient } from '../../../test/editorClient.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { getContentId } from '../content/ledger.js';
import { glossaryFeature } from './feature.js';
import type { GlossaryTerm } from './schemas.js';

const server = setUpTestServer();

beforeEach(() => glossaryFeature.loadContent?.(server));

async function listTerms(): Promise<GlossaryTerm[]> {
  return (await server.request.get('/glossary').expect(200)).body.items;
}

it('loads 150 terms or more', async () => {
  expect((await listTerms()).length).toBeGreaterThanOrEqual(150);
});

it('keeps an edit at the next load', async () => {
  const editor = await createEditorClient(server);
  const id = getContentId('glossaryTerm', 'wudu');
  await editor.update(`/staff/glossary-terms/${id}`, { definition: 'Revue.' });

  await glossaryFeature.loadContent?.(server);

  expect(await listTerms()).toContainEqual(
    expect.objectContaining({ id, definition: 'Revue.' }),
  );
});
