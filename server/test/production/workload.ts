import { randomBytes, randomInt, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { expect, onTestFinished } from 'vitest';
import type { Context } from '../../src/context.js';
import { getAttachmentDirectory } from '../../src/features/partnerRequests/attachments.js';
import { partnerRequests } from '../../src/features/partnerRequests/tables.js';
import { createDevice } from '../factories.js';
import type { MailInbox } from '../mailInbox.js';
import { createPartner } from '../partners.js';
import type { TestServer } from '../testServer.js';

const CLIENT_COUNT = 4;
const PAUSE_MS = 100;

/** The content of each request's attachment, or null, by request id. */
type Attachments = Record<string, string | null>;

export interface Workload {
  /** Resolves once the server has acknowledged `count` more requests. */
  waitForRequests(count: number): Promise<void>;
  /** Lets each client finish its request, and returns all that was acknowledged. */
  stop(): Promise<Attachments>;
}

function createForm(id: string, partnerId: string, pdf: string | null) {
  const form = new FormData();
  form.set('id', id);
  form.set('partnerId', partnerId);
  form.set('contactName', 'Amina');
  form.set('contact', '06 12 34 56 78');
  form.set('message', id);
  if (pdf) form.set('file', new Blob([pdf]), 'document.pdf');
  return form;
}

/** Sends partner requests, half of them with a file, and retries as the app's outbox does. */
export async function startWorkload(
  context: TestServer,
  urls: string[],
): Promise<Workload> {
  const partner = await createPartner(context);
  const acknowledged: Attachments = {};
  let isStopping = false;
  let isTestFinished = false;
  onTestFinished(() => void (isTestFinished = true));

  async function sendRequest(hasFile: boolean): Promise<void> {
    const id = randomUUID();
    const pdf = hasFile
      ? `%PDF-1.7\n${randomBytes(50_000).toString('hex')}`
      : null;
    // A new device and address for each request, to stay under the rate limits.
    const headers = {
      ...(await createDevice(context)).headers,
      'X-Forwarded-For': `198.51.100.${randomInt(255)}`,
    };
    for (let attempt = 0; !isTestFinished; attempt += 1) {
      const status = await fetch(
        `${urls[attempt % urls.length]}/partner-requests`,
        { method: 'POST', headers, body: createForm(id, partner.id, pdf) },
      ).then(
        (response) => response.status,
        () => null,
      );
      if (status !== null && status < 500) {
        expect(status).toBe(201);
        acknowledged[id] = pdf;
        return;
      }
      await delay(PAUSE_MS);
    }
  }

  async function runClient(hasFile: boolean): Promise<void> {
    while (!isStopping && !isTestFinished) {
      await sendRequest(hasFile);
      await delay(randomInt(PAUSE_MS));
    }
  }

  const clients = Promise.all(
    Array.from({ length: CLIENT_COUNT }, (_, index) =>
      runClient(index % 2 === 0),
    ),
  );
  const countAcknowledged = () => Object.keys(acknowledged).length;

  return {
    async waitForRequests(count) {
      const expectedCount = countAcknowledged() + count;
      await expect
        .poll(countAcknowledged, { interval: 5 })
        .toBeGreaterThanOrEqual(expectedCount);
    },
    async stop() {
      isStopping = true;
      await clients;
      return acknowledged;
    },
  };
}

/** Expects one row per acknowledged request with its exact file, and no other row. */
export async function expectStoredOnce(
  { db, config }: Context,
  acknowledged: Attachments,
): Promise<void> {
  const rows = await db.select().from(partnerRequests);
  expect(rows.map(({ message }) => message).sort()).toEqual(
    Object.keys(acknowledged).sort(),
  );
  const directory = getAttachmentDirectory(config);
  for (const { id, attachment } of rows) {
    const content =
      attachment &&
      (await readFile(path.join(directory, attachment.storageKey), 'utf8'));
    expect(content === acknowledged[id], `attachment of ${id}`).toBe(true);
  }
}

export async function expectMailedAtLeastOnce(
  inbox: MailInbox,
  acknowledged: Attachments,
): Promise<void> {
  async function listUnmailedIds(): Promise<string[]> {
    const text = (await inbox.listMails()).map((mail) => mail.text).join();
    return Object.keys(acknowledged).filter((id) => !text.includes(id));
  }
  await expect.poll(listUnmailedIds).toEqual([]);
}
