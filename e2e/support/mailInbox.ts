import { expect } from '@playwright/test';
import type { Backend } from './startBackend';

export interface ReceivedMail {
  id: string;
  to: { address: string }[];
  subject: string;
  text: string;
  html: string;
}

async function listMails(
  { mailInboxUrl }: Backend,
  recipient: string,
): Promise<ReceivedMail[]> {
  const response = await fetch(`${mailInboxUrl}/api/email`);
  const mails = (await response.json()) as ReceivedMail[];
  return mails.filter(({ to }) => to[0]?.address === recipient);
}

/** Waits for a mail to `recipient` and deletes it, so that the next call waits for another one. */
export async function waitForMail(
  backend: Backend,
  recipient: string,
): Promise<ReceivedMail> {
  await expect
    .poll(() => listMails(backend, recipient), { intervals: [50] })
    .not.toEqual([]);
  const [mail] = (await listMails(backend, recipient)) as [ReceivedMail];
  await fetch(`${backend.mailInboxUrl}/api/email/${mail.id}`, {
    method: 'DELETE',
  });
  return mail;
}

export async function waitForCode(
  backend: Backend,
  recipient: string,
): Promise<string> {
  const { text } = await waitForMail(backend, recipient);
  const code = /^\d{6}$/m.exec(text)?.[0];
  if (!code) throw new Error(`The mail to ${recipient} holds no code`);
  return code;
}
