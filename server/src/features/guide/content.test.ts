import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { eq } from 'drizzle-orm';
import { beforeAll, expect, it, vi } from 'vitest';
import { faith } from '../../../content/guide/faith.js';
import { illustratedGuides } from '../../../content/guide/index.js';
import { loadDemoGuideItems } from '../../../dev/demo/guide.js';
import { createEditorClient } from '../../../test/editorClient.js';
import { createRecording } from '../../../test/recordings.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { serverDirectory } from '../../paths.js';
import { getContentId } from '../content/ledger.js';
import { getPassage } from '../quran/passages.js';
import { guideFeature } from './feature.js';
import { guideItems } from './tables.js';

const server = setUpTestServer({ keepsData: true });

beforeAll(() => guideFeature.loadContent(server), 60_000);

async function listItems(type) {
  const { body } = await server.request.get('/guide').expect(200);
  return body.items.filter((item) => item.type === type);
}

it('loads 90 reminders, each with its source', async () => {
  const reminders = await listItems('reminder');

  expect(reminders).toHaveLength(90);
  for (const { source, quotation } of reminders) {
    expect(source).toMatch(quotation.isQuran ? /^Coran \d/ : /^Rapporté par /);
  }
});

it('loads the illustrated guides in order', async () => {
  const guides = await listItems('illustrated');

  expect(guides.map(({ title }) => title)).toEqual(
    illustratedGuides.map(({ title }) => title),
  );
});

it('serves an image for each step', async () => {
  const steps = (await listItems('illustrated')).flatMap(({ steps }) => steps);

  expect(new Set(steps.map(({ imageUrl }) => imageUrl)).size).toBe(
    steps.length,
  );
  for (const { imageUrl } of steps) {
    await server.request.head(imageUrl).expect('Content-Type', 'image/webp');
  }
});

it('uses every drawing', async () => {
  const filePaths = await readdir(path.join(serverDirectory, 'content/guide'), {
    recursive: true,
  });

  const usedPaths = illustratedGuides.flatMap(({ key, steps }) =>
    steps.map(({ drawing }) => path.join(key, `${drawing}.svg`)),
  );
  expect(new Set(usedPaths)).toEqual(
    new Set(filePaths.filter((filePath) => filePath.endsWith('.svg'))),
  );
});

it('takes the Fatiha of the prayer guide from the Quran data', async () => {
  const guides = await listItems('illustrated');

  const { steps } = guides.find(({ title }) => title === 'La prière');
  const { quotation } = steps.find(({ title }) => title === 'La récitation');
  expect(quotation.textAr).toBe(getPassage('1:1-7').textAr);
});

it('keeps an edit at the next load', async () => {
  const editor = await createEditorClient(server);
  const id = getContentId('guideItem', 'gratitude');
  await editor.update(`/staff/guide-items/${id}`, { title: 'Titre revu' });

  await guideFeature.loadContent(server);

  expect(await listItems('reminder')).toContainEqual(
    expect.objectContaining({ id, title: 'Titre revu' }),
  );
});

it('corrects a guide whose only edit is the audio of a step, and keeps that audio', async () => {
  const editor = await createEditorClient(server);
  const id = getContentId('guideItem', 'faith');
  const { id: audioId } = await createRecording(server);
  const [{ steps }] = await server.db
    .select()
    .from(guideItems)
    .where(eq(guideItems.id, id));
  await editor.update(`/staff/guide-items/${id}`, {
    steps: steps.with(0, { ...steps[0], audioId }),
  });
  const shippedBody = vi.spyOn(faith, 'body', 'get').mockReturnValue('Corrigé');

  await guideFeature.loadContent(server);
  shippedBody.mockRestore();

  const guide = (await listItems('illustrated')).find((item) => item.id === id);
  expect(guide.body).toBe('Corrigé');
  expect(guide.steps[0].audioUrl).toContain(audioId);
});

it('does not restore a deleted item at the next load', async () => {
  const editor = await createEditorClient(server);
  const id = getContentId('guideItem', 'purity');
  await editor.remove(`/staff/guide-items/${id}`).expect(204);

  await guideFeature.loadContent(server);

  expect(await listItems('reminder')).not.toContainEqual(
    expect.objectContaining({ id }),
  );
});

it('adds two audio and two video items as demo data', async () => {
  await loadDemoGuideItems(server);

  expect(await listItems('audio')).toHaveLength(2);
  expect(await listItems('video')).toHaveLength(2);
});
