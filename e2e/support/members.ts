import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { queryDatabase } from '../../server/dev/databases';
import type { Phone } from './createPhone';
import { waitForCode } from './mailInbox';
import type { Backend } from './startBackend';

export interface Credentials {
  email: string;
  password: string;
}

export interface Member extends Credentials {
  id: string;
  displayName: string;
  /** The bearer token of a session of its own, for API calls from the test. */
  token: string;
}

export function generateEmail(): string {
  return `membre-${randomUUID().slice(0, 8)}@oulfa.test`;
}

async function postJson(url: string, body: object): Promise<Response> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  expect(response.ok, `POST ${url} answered ${response.status}`).toBe(true);
  return response;
}

/** Creates a member through the API and the mail inbox. */
export async function createMember(
  backend: Backend,
  displayName = 'Amina Benali',
): Promise<Member> {
  const email = generateEmail();
  const account = { email, displayName, password: 'mot de passe de test' };
  await postJson(`${backend.apiUrl}/auth/signup`, account);
  const code = await waitForCode(backend, email);
  const response = await postJson(`${backend.apiUrl}/auth/verify`, {
    ...account,
    code,
  });
  const session = (await response.json()) as {
    token: string;
    user: { id: string };
  };
  return { ...account, id: session.user.id, token: session.token };
}

/** Fills the sign-in form that is already open, and waits until it has closed. */
async function submitSignIn(
  { page }: Phone,
  { email, password }: Credentials,
): Promise<void> {
  const passwordField = page.getByLabel('Mot de passe', { exact: true });
  await page.getByRole('textbox', { name: 'Adresse e-mail' }).fill(email);
  await passwordField.fill(password);
  await passwordField.press('Enter');
  await expect(passwordField).toBeHidden();
}

/** Signs in on a launched phone, which then shows the same screen as before. */
export async function signIn(
  phone: Phone,
  credentials: Credentials,
): Promise<void> {
  await phone.openLink('sign-in');
  await submitSignIn(phone, credentials);
}

export async function signInNewMember(
  phone: Phone,
  backend: Backend,
): Promise<Member> {
  const member = await createMember(backend);
  await signIn(phone, member);
  return member;
}

/** Leaves the database as the restore of a backup that predates the member would. */
export async function loseAccount(
  { databaseUrl }: Backend,
  { id }: Member,
): Promise<void> {
  await queryDatabase(databaseUrl, 'delete from users where id = $1', [id]);
}
