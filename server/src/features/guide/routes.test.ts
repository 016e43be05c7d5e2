import { beforeEach, describe, expect, it } from 'vitest';
import { createEditorClient } from '../../../test/editorClient.js';
import { createPngImage, createSignedInUser } from '../../../test/factories.js';
import { createRecording } from '../../../test/recordings.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { storeImage } from '../media/images.js';
import { getPassage } from '../quran/passages.js';

const PATH = '/staff/guide-items';
const HADITH = { textAr: 'نص', textFr: 'Texte', source: 'Rapporté par Muslim' };

const server = setUpTestServer();
let editor;

beforeEach(async () => {
  editor = await createEditorClient(server);
});

function createItem(fields) {
  return editor.create(PATH, {
    type: 'reminder',
    topic: 'prayer',
    status: 'published',
    title: 'Titre',
    ...fields,
  });
}

async function createStep(title, fields = {}) {
  const image = await storeImage(server, await createPngImage());
  return { imageId: image.id, title, caption: 'Légende', ...fields };
}

async function listItems() {
  return (await server.request.get('/guide').expect(200)).body.items;
}

async function listTitles() {
  return (await listItems()).map(({ title }) => title);
}

describe('the list', () => {
  it('omits drafts', async () => {
    await createItem({ ...HADITH, status: 'draft' }).expect(201);

    expect(await listItems()).toEqual([]);
  });

  it('starts with the newest item', async () => {
    await createItem({ ...HADITH, title: 'Ancien' });
    await createItem({ ...HADITH, title: 'Récent' });

    expect(await listTitles()).toEqual(['Récent', 'Ancien']);
  });

  it('follows the order that an editor sets', async () => {
    const { body } = await createItem({ ...HADITH, title: 'Ancien' });
    await createItem({ ...HADITH, title: 'Récent' });

    await editor.create(`${PATH}/${body.id}/move`, { targetIndex: 0 });

    expect(await listTitles()).toEqual(['Ancien', 'Récent']);
  });
});

describe('a reminder', () => {
  it.each(['112:1-4', ' Coran 112 : 1 – 4 ', '112.1-4'])(
    'takes its verses from the reference "%s"',
    async (verseReference) => {
      const { textAr, textFr } = getPassage('112:1-4');

      await createItem({ verseReference }).expect(201);

      expect(await listItems()).toMatchObject([
        {
          quotation: { textAr, textFr, isQuran: true },
          source: 'Coran 112:1-4',
        },
      ]);
    },
  );

  it.each([
    ['an unknown verse', { verseReference: '1:8' }, 'verseReference'],
    ['a whole long surah', { verseReference: '2:1-286' }, 'verseReference'],
    [
      'verses and a text',
      { ...HADITH, verseReference: '1:1' },
      'verseReference',
    ],
    ['no text', {}, 'textAr'],
    ['no translation', { ...HADITH, textFr: ' ' }, 'textFr'],
    ['no source', { ...HADITH, source: '' }, 'source'],
  ])('is refused with %s', async (_, fields, expectedField) => {
    const { body } = await createItem(fields).expect(400);

    expect(Object.keys(body.fields)).toEqual([expectedField]);
  });

  it('has a preview of its verses for editors', async () => {
    const { headers } = await createSignedInUser(server, 'editor');

    await server.request
      .get('/staff/guide-passage?reference=94:6')
      .set(headers)
      .expect(200, getPassage('94:6'));
  });
});

describe('a recording', () => {
  it('is listed with the duration and size of its file', async () => {
    const { id, sizeBytes } = await createRecording(server);

    await createItem({ type: 'audio', mediaId: id }).expect(201);

    expect(await listItems()).toMatchObject([
      { type: 'audio', durationSec: 2, mimeType: 'audio/mpeg', sizeBytes },
    ]);
  });

  it('is refused when its file is of the other type', async () => {
    const { id } = await createRecording(server);

    const { body } = await createItem({ type: 'video', mediaId: id });

    expect(Object.keys(body.fields)).toEqual(['mediaId']);
  });

  it('loses its file when the item is deleted', async () => {
    const { id } = await createRecording(server);
    const { body } = await createItem({ type: 'audio', mediaId: id });
    const [{ mediaUrl }] = await listItems();

    await editor.remove(`${PATH}/${body.id}`);
    await server.runJobs();

    await server.request.get(mediaUrl).expect(404);
  });
});

describe('an illustrated guide', () => {
  it('lists its steps in their new order', async () => {
    const steps = [await createStep('Mains'), await createStep('Visage')];
    const { body } = await createItem({ type: 'illustrated', steps });

    await editor.update(`${PATH}/${body.id}`, { steps: steps.toReversed() });

    expect(await listItems()).toMatchObject([
      { steps: [{ title: 'Visage' }, { title: 'Mains' }] },
    ]);
  });

  it('lists the images of its steps in `images`', async () => {
    const step = await createStep('Mains');

    await createItem({ type: 'illustrated', steps: [step] });

    expect(await listItems()).toMatchObject([
      { mediaUrl: null, images: [`/media/${step.imageId}/large.webp`] },
    ]);
  });

  it('loses only the image of a removed step', async () => {
    const steps = [await createStep('Mains'), await createStep('Visage')];
    const { body } = await createItem({ type: 'illustrated', steps });
    const [keptStep, removedStep] = (await listItems())[0].steps;

    await editor.update(`${PATH}/${body.id}`, { steps: [steps[0]] });
    await server.runJobs();

    await server.request.get(keptStep.imageUrl).expect(200);
    await server.request.get(removedStep.imageUrl).expect(404);
  });

  it.each([
    ['draft', 201],
    ['published', 400],
  ])(
    'without steps, saved as %s, answers %i',
    async (status, expectedStatus) => {
      await createItem({ type: 'illustrated', status }).expect(expectedStatus);
    },
  );

  it('names the step whose words lack a translation', async () => {
    const steps = [
      await createStep('Mains'),
      await createStep('Visage', { textAr: 'نص' }),
    ];

    const { body } = await createItem({ type: 'illustrated', steps });

    expect(body.fields).toEqual({ 'steps.1.textFr': 'Ajoutez la traduction.' });
  });
});

describe('the audio of a step', () => {
  async function createGuideWithAudio(audioId, words = HADITH) {
    const step = await createStep('Dire', { ...words, audioId });
    return createItem({ type: 'illustrated', steps: [step] });
  }

  it('is served, also after the media cleanup', async () => {
    await createGuideWithAudio((await createRecording(server)).id);
    await server.runJobs();

    const [{ steps }] = await listItems();

    await server.request.head(steps[0].audioUrl).expect(200);
  });

  it('cannot be a video', async () => {
    const video = await createRecording(server, 'video.mp4');

    const { body } = await createGuideWithAudio(video.id);

    expect(body.fields).toHaveProperty(['steps.0.audioId']);
  });

  it('needs the written words', async () => {
    const audio = await createRecording(server);

    const { body } = await createGuideWithAudio(audio.id, {});

    expect(body.fields).toHaveProperty(['steps.0.textAr']);
  });
});
