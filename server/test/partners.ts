import { randomUUID } from 'node:crypto';
import { mkdir, readdir } from 'node:fs/promises';
import type { Test } from 'supertest';
import type { Context } from '../src/context.js';
import { getOnlyRow } from '../src/db/database.js';
import { getAttachmentDirectory } from '../src/features/partnerRequests/attachments.js';
import { partners, type PartnerRow } from '../src/features/partners/tables.js';
import { getUploadDirectory } from '../src/http/uploads.js';
import type { TestServer } from './testServer.js';

export const PARTNER_INPUT = {
  kind: 'food_aid' as const,
  name: 'Aide alimentaire',
  summary: 'Soutien aux familles',
  description: 'Des colis chaque semaine.',
  services: ['Colis'],
  email: 'contact@partenaire.test',
};

export async function createPartner(
  { db }: Context,
  overrides: Partial<PartnerRow> = {},
): Promise<PartnerRow> {
  const values = { ...PARTNER_INPUT, position: 1, isPublished: true };
  return getOnlyRow(
    await db
      .insert(partners)
      .values({ ...values, ...overrides })
      .returning(),
  );
}

/** Begins with the PDF signature, which is all that the server reads. */
export function createPdf(sizeBytes = 100): Buffer {
  const content = Buffer.alloc(sizeBytes, ' ');
  content.write('%PDF-1.7\n');
  return content;
}

export function postRequest(
  server: TestServer,
  headers: Record<string, string>,
  { file, ...fields }: { partnerId: string; file?: Buffer },
): Test {
  const request = server.request
    .post('/partner-requests')
    .set(headers)
    .field({
      id: randomUUID(),
      contactName: 'Amina Benali',
      contact: '06 39 98 12 34',
      message: 'Bonjour, pouvez-vous me rappeler ?',
      ...fields,
    });
  return file ? request.attach('file', file, 'acte.pdf') : request;
}

/** The names of the attachments and of the temporary uploads on disk. */
export async function listPrivateFiles({
  config,
}: TestServer): Promise<string[]> {
  const attachmentDirectory = getAttachmentDirectory(config);
  await mkdir(attachmentDirectory, { recursive: true });
  return [
    ...(await readdir(attachmentDirectory)),
    ...(await readdir(getUploadDirectory(config))),
  ];
}
