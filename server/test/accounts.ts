import type supertest from 'supertest';
import type { MailInbox } from './mailInbox.js';
import type { TestServer } from './testServer.js';

/** Runs the mail jobs, and returns the code in the latest mail. */
export async function receiveCode(
  server: TestServer,
  inbox: MailInbox,
): Promise<string> {
  await server.runJobs();
  const mail = (await inbox.listMails()).at(-1);
  const code = mail?.text?.match(/^\d{6}$/m)?.[0];
  if (!code) throw new Error('the latest mail holds no code');
  return code;
}

export function createWrongCode(code: string): string {
  return String((Number(code) + 1) % 1_000_000).padStart(6, '0');
}

export function signIn(
  server: TestServer,
  email: string,
  password: string,
): supertest.Test {
  return server.request.post('/auth/signin').send({ email, password });
}

export function readAccount(server: TestServer, token: string): supertest.Test {
  return server.request.get('/account').auth(token, { type: 'bearer' });
}
