import { randomUUID } from 'node:crypto';
import { readdir, rm, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import {
  createDevice,
  createPngImage,
  createSignedInUser,
  TEST_PASSWORD,
} from '../../../test/factories.js';
import { advanceFailedJobs } from '../../../test/jobs.js';
import { setUpMailInbox } from '../../../test/mailInbox.js';
import {
  createPartner,
  createPdf,
  listPrivateFiles,
  postRequest,
} from '../../../test/partners.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { DAY_MS } from '../../durations.js';
import { getAttachmentDirectory } from './attachments.js';
import {
  deleteClosedRequestsJob,
  deleteOrphanAttachmentsJob,
} from './deletion.js';
import { partnerRequests } from './tables.js';

const TEN_MEBIBYTES = 10 * 1024 * 1024;

const inbox = setUpMailInbox();
const server = setUpTestServer(inbox);
let device;
let partner;

beforeEach(async () => {
  device = await createDevice(server);
  partner = await createPartner(server);
  const directory = getAttachmentDirectory(server.config);
  await rm(directory, { recursive: true, force: true });
});

function sendRequest(fields = {}, headers = device.headers) {
  const defaults = { partnerId: partner.id, file: createPdf() };
  return postRequest(server, headers, { ...defaults, ...fields });
}

async function downloadAsEditor(id) {
  const { headers } = await createSignedInUser(server, 'editor');
  return server.request
    .get(`/staff/partner-requests/${id}/attachment`)
    .set(headers)
    .expect(200);
}

async function receiveLinkPath() {
  await server.runJobs();
  const [mail] = await inbox.listMails();
  return /\/attachments\/\S+/.exec(mail.text)[0];
}

function getPastDate(dayCount) {
  return new Date(Date.now() - dayCount * DAY_MS);
}

describe('upload', () => {
  it('accepts exactly 10 MiB', async () => {
    const { body } = await sendRequest({ file: createPdf(TEN_MEBIBYTES) });

    expect(body.attachment.sizeBytes).toBe(TEN_MEBIBYTES);
  });

  it.each([
    ['one byte more', createPdf(TEN_MEBIBYTES + 1), 'dépasse 10'],
    ['HTML named .pdf', Buffer.from('<html>Acte</html>'), 'n’est pas un PDF'],
    ['an empty file', Buffer.alloc(0), 'n’est pas un PDF'],
    ['a truncated JPEG', Buffer.from('ffd8ffe000', 'hex'), 'illisible'],
  ])('refuses %s, and stores nothing', async (_, file, reason) => {
    const { body } = await sendRequest({ file });

    expect(body.fields.file).toContain(reason);
    expect(await server.db.$count(partnerRequests)).toBe(0);
    expect(await listPrivateFiles(server)).toEqual([]);
  });

  it.each([
    ['Acte de décès.pdf', 'Acte de décès.png'],
    ['dossier/scan.html', 'dossier scan.png'],
    ['.png', 'document.png'],
  ])('names the PNG file "%s" as "%s"', async (fileName, expected) => {
    const file = await createPngImage();

    const { body } = await sendRequest({ file, fileName });

    expect(body.attachment.fileName).toBe(expected);
  });

  it.each(['jpeg', 'png'])(
    'removes the location from a %s photo, and keeps it upright',
    async (format) => {
      const file = await sharp(await createPngImage(40, 30))
        .withExif({ IFD3: { GPSLatitude: '48/1 51/1 0/1' } })
        .withMetadata({ orientation: 6 })
        .toFormat(format)
        .toBuffer();
      expect((await sharp(file).metadata()).exif).toBeDefined();
      const { body } = await sendRequest({ file });

      const download = await downloadAsEditor(body.id);

      const { exif, width, height } = await sharp(download.body).metadata();
      expect([exif, width, height]).toEqual([undefined, 30, 40]);
    },
  );

  it('keeps one row, one file and one mail for concurrent repeats', async () => {
    const id = randomUUID();

    await Promise.all([1, 2, 3, 4].map(() => sendRequest({ id }).expect(201)));
    await server.runJobs();

    expect(await server.db.$count(partnerRequests)).toBe(1);
    expect(await listPrivateFiles(server)).toHaveLength(1);
    expect(await inbox.listMails()).toHaveLength(1);
  });
});

describe('access', () => {
  it('serves an attachment to an editor as an uncached download', async () => {
    const { body } = await sendRequest();

    const { headers } = await downloadAsEditor(body.id);

    expect(headers).toMatchObject({
      'content-disposition': 'attachment; filename=acte.pdf',
      'content-type': 'application/pdf',
      'cache-control': 'no-store',
    });
  });

  it('does not serve an attachment through the media route', async () => {
    const { body } = await sendRequest();
    const [storageKey] = await listPrivateFiles(server);

    await server.request.get(`/media/${body.id}/acte.pdf`).expect(404);
    await server.request.get(`/media/${storageKey}/acte.pdf`).expect(404);
  });

  it('serves an attachment through the mailed link', async () => {
    await sendRequest();

    const response = await server.request.get(await receiveLinkPath());

    expect(response.body).toEqual(createPdf());
  });

  it('explains that a link has expired', async () => {
    await sendRequest();
    const linkPath = await receiveLinkPath();
    await server.db
      .update(partnerRequests)
      .set({ linkExpiresAt: getPastDate(1) });

    const { text } = await server.request.get(linkPath).expect(410);

    expect(text).toContain('Ce lien n’est plus valable');
  });
});

describe('failed insert', () => {
  async function sendFailingRequest() {
    await server.pool.query(
      'alter table partner_requests add constraint refuse_rows check (false)',
    );
    onTestFinished(() =>
      server.pool.query(
        'alter table partner_requests drop constraint refuse_rows',
      ),
    );
    await sendRequest().expect(500);
  }

  it('keeps the attachment, because the error could be a lost COMMIT response', async () => {
    await sendFailingRequest();

    expect(await readdir(getAttachmentDirectory(server.config))).toHaveLength(
      1,
    );
  });

  it('leaves no file once the orphan job runs after the grace period', async () => {
    await sendFailingRequest();
    const directory = getAttachmentDirectory(server.config);
    const [name] = await readdir(directory);
    await utimes(path.join(directory, name), getPastDate(2), getPastDate(2));

    await deleteOrphanAttachmentsJob.run(server);

    expect(await listPrivateFiles(server)).toEqual([]);
  });
});

describe('mail', () => {
  it('sends the request to the partner, who replies to the sender', async () => {
    partner = await createPartner(server, { kind: 'translation' });
    await sendRequest({
      contact: 'amina@oulfa.test',
      message: '<b>Urgent</b>',
      translationDirection: 'ar_fr',
    });

    await server.runJobs();

    const [mail] = await inbox.listMails();
    expect(mail.to[0].address).toBe(partner.email);
    expect(mail.replyTo[0].address).toBe('amina@oulfa.test');
    expect(mail.text).toContain('De l’arabe vers le français');
    expect(mail.html).toContain('&lt;b&gt;Urgent&lt;/b&gt;');
  });

  it('sends one mail with a working link after an SMTP outage', async () => {
    await sendRequest();
    await inbox.runDuringOutage(() => server.runJobs());

    await advanceFailedJobs(server);

    await server.request.get(await receiveLinkPath()).expect(200);
    expect(await inbox.listMails()).toHaveLength(1);
  });
});

describe('deletion', () => {
  it.each([
    ['closed 91 days ago', getPastDate(91), 0],
    ['closed 89 days ago', getPastDate(89), 1],
    ['still open', null, 1],
  ])('applies the retention period: %s', async (_, closedAt, expectedCount) => {
    await sendRequest();
    await server.db
      .update(partnerRequests)
      .set({ closedAt, createdAt: getPastDate(200) });

    await deleteClosedRequestsJob.run(server);
    await server.runJobs();

    expect(await server.db.$count(partnerRequests)).toBe(expectedCount);
    expect(await listPrivateFiles(server)).toHaveLength(expectedCount);
  });

  it('deletes the requests and files of a deleted account, and no other', async () => {
    const member = await createSignedInUser(server, 'member');
    await sendRequest({}, { ...device.headers, ...member.headers });
    const other = await sendRequest({}, (await createDevice(server)).headers);

    await server.request
      .delete('/account')
      .set(member.headers)
      .send({ password: TEST_PASSWORD })
      .expect(204);
    await server.runJobs();

    const rows = await server.db.select().from(partnerRequests);
    expect(rows).toMatchObject([{ id: other.body.id }]);
    expect(await listPrivateFiles(server)).toEqual([
      rows[0].attachment.storageKey,
    ]);
  });

  it('deletes an old file that has no request', async () => {
    await sendRequest();
    const expected = await listPrivateFiles(server);
    const directory = getAttachmentDirectory(server.config);
    await writeFile(path.join(directory, 'orphan'), '');
    for (const name of [...expected, 'orphan']) {
      await utimes(path.join(directory, name), getPastDate(2), getPastDate(2));
    }

    await deleteOrphanAttachmentsJob.run(server);

    expect(await listPrivateFiles(server)).toEqual(expected);
  });
});
