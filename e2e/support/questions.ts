import { randomUUID } from 'node:crypto';
import type { Phone } from './createPhone';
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

/** Fills the Ask form that is already open. */
export async function fillQuestion(
  { page }: Phone,
  text: string,
): Promise<void> {
  await page.getByLabel('Thème', { exact: true }).click();
  await page.getByRole('dialog').getByText('Famille', { exact: true }).click();
  await page.getByRole('textbox', { name: 'Votre question' }).fill(text);
}
