import { beforeEach, expect, it } from 'vitest';
import { createEditorClient } from '../../../test/editorClient.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { getContentId } from '../content/ledger.js';
import { quizFeature } from './feature.js';
import type { QuizTheme } from './schemas.js';

const server = setUpTestServer();

const question = {
  themeId: getContentId('quizTheme', 'prayer'),
  prompt: 'Combien ?',
  options: ['Un', 'Deux', 'Trois', 'Quatre'],
  correctIndex: 3,
  explanation: 'Quatre.',
};

beforeEach(() => quizFeature.loadContent?.(server));

async function listThemes(): Promise<QuizTheme[]> {
  return (await server.request.get('/quiz').expect(200)).body.items;
}

it('loads 6 themes of 25 questions or more', async () => {
  const themes = await listThemes();

  expect(themes.filter((theme) => theme.questions.length >= 25)).toHaveLength(
    6,
  );
});

it.each([
  [9, false],
  [10, true],
])('with %i questions, lists a theme: %s', async (questionCount, isListed) => {
  const editor = await createEditorClient(server);
  const { body: theme } = await editor.create('/staff/quiz-themes', {
    title: 'Les compagnons',
    description: 'Leur vie',
    icon: 'account-group-outline',
  });

  for (let index = 0; index < questionCount; index += 1) {
    await editor.create('/staff/quiz-questions', {
      ...question,
      themeId: theme.id,
    });
  }

  expect((await listThemes()).some(({ id }) => id === theme.id)).toBe(isListed);
});

it.each([
  ['three options', { options: ['Un', 'Deux', 'Trois'] }, 'options'],
  ['a blank option', { options: ['Un', ' ', 'Trois', 'Six'] }, 'options.1'],
  ['a repeated option', { options: ['Un', 'Deux', 'un ', 'Six'] }, 'options.2'],
  ['a correctIndex of 4', { correctIndex: 4 }, 'correctIndex'],
  ['no explanation', { explanation: '' }, 'explanation'],
])('rejects a question with %s', async (_description, changes, field) => {
  const editor = await createEditorClient(server);

  const response = await editor
    .create('/staff/quiz-questions', { ...question, ...changes })
    .expect(400);

  expect(Object.keys(response.body.fields)).toEqual([field]);
});
