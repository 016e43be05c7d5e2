import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { beforeAll, expect, it } from 'vitest';
import { illustratedGuides } from '../../../content/guide/index.js';
import { loadDemoGuideItems } from '../../../dev/demo/guide.js';
import { createEditorClient } from '../../../test/editorClient.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { serverDirectory } from '../../paths.js';
import { getContentId } from '../content/ledger.js';
import { getPassage } from '../quran/passages.js';
import { guideFeature } from './feature.js';

const server = setUpTestServer({ keepsData: true });

beforeAll(() => guideFeature.loadContent(server), 60_000);

async function listItems(type) {
  const { body } = await server.request.get('/guide').expect(200);
  return body.items.filter((item) => item.type === type);
}

it('loads 24 or more reminders, each with its source', async () => {
  const reminders = await listItems('reminder');

  expect(reminders.length).toBeGreaterThanOrEqual(24);
  for (const { source, quotation } of reminders) {
    expect(source).toMatch(quotation.isQuran ? /^Coran \d/ : /^Rapporté par /);
  }
});

it('loads the four illustrated guides in order', async () => {
  const guides = await listItems('illustrated');

  expect(guides.map(({ title }) => title)).toEqual([
    'Les ablutions',
    'La prière',
    'Les ablutions sèches',
    'L’omra',
  ]);
});

it('serves an image for each step', async () => {
  const steps = (await listItems('illustrated')).flatMap(({ steps }) => steps);

  expect(new Set(steps.map(({ imageUrl }) => imageUrl)).size).toBe(37);
  for (const { imageUrl } of steps) {
    await server.request.head(imageUrl).expect('Content-Type', 'image/webp');
  }
});

it.each(illustratedGuides)('uses every drawing of $key', async (guide) => {
  const fileNames = await readdir(
    path.join(serverDirectory, 'content/guide', guide.key),
  );

  expect(guide.steps.map(({ drawing }) => `${drawing}.svg`).sort()).toEqual(
    fileNames.sort(),
  );
});

it('takes the Fatiha of the prayer guide from the Quran data', async () => {
  const [, prayer] = await listItems('illustrated');

  expect(prayer.steps[2].quotation.textAr).toBe(getPassage('1:1-7').textAr);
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
