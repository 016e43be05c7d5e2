import { randomUUID } from 'node:crypto';
import type { Phone } from './createPhone';
import { createStaffApi } from './createStaffApi';
import { expect } from './fixtures';
import type { Member } from './members';
import type { Backend } from './startBackend';

/** Asks through the API, and returns the question's id. */
export async function postQuestion(
  backend: Backend,
  member: Member,
  text: string,
  { isPublic = false } = {},
): Promise<string> {
  const id = randomUUID();
  const response = await fetch(`${backend.apiUrl}/questions`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      Authorization: `Bearer ${member.token}`,
    },
    body: JSON.stringify({ id, topic: 'prayer', text, isPublic }),
  });
  expect(response.status).toBe(201);
  return id;
}

/** Assigns a question to the test scholar, who answers it. */
export async function answerQuestion(
  { apiUrl }: Backend,
  id: string,
): Promise<void> {
  const editorApi = await createStaffApi(apiUrl);
  const scholarApi = await createStaffApi(apiUrl, 'scholar');
  const scholar = (await (await scholarApi.get('/account')).json()) as {
    id: string;
  };
  await editorApi.put(`/staff/questions/${id}`, {
    data: { version: 1, scholarId: scholar.id },
  });
  await scholarApi.put(`/staff/assigned-questions/${id}/answer`, {
    data: { answer: 'Oui, entretenez ce lien.' },
  });
}

/** Fills the Ask form that is already open. */
export async function fillQuestion(
  { page }: Phone,
  text: string,
): Promise<void> {
  await page.getByLabel('Thème', { exact: true }).click();
  await page.getByRole('dialog').getByText('Famille', { exact: true }).click();
  await page.getByRole('textbox', { name: 'Votre question' }).fill(text);
}
