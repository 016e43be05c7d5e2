import { execFile } from 'node:child_process';
import {
  mkdir,
  mkdtemp,
  readdir,
  readFile,
  rm,
  stat,
  symlink,
  truncate,
  writeFile,
} from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import {
  afterEach,
  beforeEach,
  describe,
  expect,
  inject,
  it,
  onTestFinished,
} from 'vitest';
import {
  createDatabaseIfMissing,
  dropDatabase,
  generateDatabaseUrl,
  queryDatabase,
} from '../../dev/databases.js';
import { createTestConfig, createTestEnvironment } from '../../test/config.js';
import { createSignedInUser } from '../../test/factories.js';
import {
  createReleasedDatabase,
  RELEASED_MIGRATION_COUNT,
} from '../../test/release/releasedDatabase.js';
import { createContext } from '../context.js';
import { databaseEpoch } from '../db/epoch.js';
import {
  getLatestMessageId,
  sendPushMessage,
} from '../features/push/messages.js';
import { users } from '../features/auth/tables.js';
import { createBackup } from './createBackup.js';
import { restoreBackup } from './restoreBackup.js';

const OLD_NAME = '2020-01-01T000000Z';
let root;
let environment;
let context;

beforeEach(async () => {
  root = await mkdtemp(path.join(tmpdir(), 'oulfa-backup-'));
  environment = {
    DATABASE_URL: generateDatabaseUrl('oulfa_test'),
    MEDIA_DIRECTORY: path.join(root, 'media'),
  };
  await createDatabaseIfMissing(
    environment.DATABASE_URL,
    inject('templateDatabaseUrl'),
  );
  context = await createContext(createTestConfig(environment));
  await writeTestFile('media/public/a/cover.jpg');
  await createSignedInUser(context, 'member', { email: 'before@oulfa.test' });
});

afterEach(async () => {
  await context.pool.end();
  await dropDatabase(environment.DATABASE_URL);
  await rm(root, { recursive: true });
});

async function writeTestFile(name) {
  const filePath = path.join(root, name);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, 'content');
}

function backUp() {
  return createBackup(context.config, path.join(root, 'backups'));
}

function replaceWith(backupPath) {
  return restoreBackup(context, backupPath, { canReplace: true });
}

async function listEmails() {
  return (await context.db.select().from(users)).map(({ email }) => email);
}

function runScript(name, scriptArguments, overrides = {}) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', `src/cli/${name}.ts`, ...scriptArguments],
    {
      env: createTestEnvironment({
        ...environment,
        ...overrides,
        PATH: process.env.PATH,
      }),
    },
  );
}

it('moves the database and the media to a new server with the two commands', async () => {
  const target = {
    DATABASE_URL: generateDatabaseUrl('oulfa_test'),
    MEDIA_DIRECTORY: path.join(root, 'new-media'),
  };
  await createDatabaseIfMissing(target.DATABASE_URL);
  onTestFinished(() => dropDatabase(target.DATABASE_URL));
  const { stdout } = await runScript('createBackup', [
    path.join(root, 'backups'),
  ]);

  await runScript('restoreBackup', [stdout.trim().split(' ').at(-1)], target);

  const { rows } = await queryDatabase(
    target.DATABASE_URL,
    'select email from users',
  );
  expect(rows).toEqual([{ email: 'before@oulfa.test' }]);
  expect(
    await readFile(path.join(root, 'new-media/public/a/cover.jpg'), 'utf8'),
  ).toBe('content');
});

describe('a backup of version 1.0.0', () => {
  /** Returns the number of migrations that the restored database has. */
  async function restoreReleasedBackup(options) {
    const databaseUrl = generateDatabaseUrl('oulfa_test');
    await createReleasedDatabase(databaseUrl);
    onTestFinished(() => dropDatabase(databaseUrl));
    const backupPath = await createBackup(
      { ...context.config, databaseUrl },
      path.join(root, 'backups'),
    );
    await runScript('restoreBackup', [backupPath, '--replace', ...options], {
      DATABASE_URL: databaseUrl,
    });
    const { rowCount } = await queryDatabase(
      databaseUrl,
      'select from drizzle.__drizzle_migrations',
    );
    return rowCount;
  }

  it('is migrated by the restore', async () => {
    expect(await restoreReleasedBackup([])).toBeGreaterThan(
      RELEASED_MIGRATION_COUNT,
    );
  });

  it('keeps its schema with --no-migrate', async () => {
    expect(await restoreReleasedBackup(['--no-migrate'])).toBe(
      RELEASED_MIGRATION_COUNT,
    );
  });
});

describe('a backup', () => {
  it('omits partial uploads', async () => {
    await writeTestFile('media/uploads/partial');

    expect(await readdir(path.join(await backUp(), 'media'))).toEqual([
      'public',
    ]);
  });

  it('shares unchanged files with the previous backup', async () => {
    const name = `backups/${OLD_NAME}/media/public/a/cover.jpg`;
    await writeTestFile(name);
    const { ino } = await stat(path.join(root, name));

    const backupPath = await backUp();

    expect(
      await stat(path.join(backupPath, 'media/public/a/cover.jpg')),
    ).toMatchObject({ ino });
  });

  it('copies again a file that the previous backup caught half-written', async () => {
    const name = `backups/${OLD_NAME}/media/public/a/cover.jpg`;
    await writeTestFile(name);
    await truncate(path.join(root, name), 3);

    const backupPath = await backUp();

    expect(
      await readFile(path.join(backupPath, 'media/public/a/cover.jpg'), 'utf8'),
    ).toBe('content');
  });

  it('deletes expired backups and nothing else', async () => {
    await writeTestFile(`backups/${OLD_NAME}/database.dump`);
    await writeTestFile('backups/1999-notes/file');

    const name = path.basename(await backUp());

    expect(await readdir(path.join(root, 'backups'))).toEqual([
      '1999-notes',
      name,
    ]);
  });

  it('leaves the earlier backups alone when the dump fails', async () => {
    await writeTestFile(`backups/${OLD_NAME}/database.dump`);
    const config = {
      ...context.config,
      databaseUrl: generateDatabaseUrl('oulfa_absent'),
    };

    await expect(
      createBackup(config, path.join(root, 'backups')),
    ).rejects.toThrow('pg_dump failed');

    expect(await readdir(path.join(root, 'backups'))).toEqual([OLD_NAME]);
  });

  it('refuses a directory inside the media', async () => {
    await expect(
      createBackup(context.config, path.join(root, 'media/backups')),
    ).rejects.toThrow('outside MEDIA_DIRECTORY');
  });
});

describe('a restore into the same database', () => {
  it('replaces later rows and tables', async () => {
    const backupPath = await backUp();
    await createSignedInUser(context, 'member');
    await context.pool.query('create table later (id uuid references users)');

    await replaceWith(backupPath);

    expect(await listEmails()).toEqual(['before@oulfa.test']);
  });

  it('changes the epoch', async () => {
    const readEpoch = () =>
      context.db.select({ epoch: databaseEpoch }).from(users);
    const backupPath = await backUp();
    const epoch = await readEpoch();

    await replaceWith(backupPath);

    expect(await readEpoch()).not.toEqual(epoch);
  });

  it('gives the next push an id above the cursor of a phone', async () => {
    const message = {
      topic: 'general',
      title: 'A',
      body: 'B',
      link: 'oulfa://news',
    };
    const backupPath = await backUp();
    await sendPushMessage(context.db, message);
    const cursor = await getLatestMessageId(context.db);
    await replaceWith(backupPath);
    // Ids follow the database's clock, by the second.
    await context.pool.query('select pg_sleep(2)');

    await sendPushMessage(context.db, message);

    expect(await getLatestMessageId(context.db)).toBeGreaterThan(cursor);
  });

  it('needs an explicit option', async () => {
    await expect(
      restoreBackup(context, await backUp(), { canReplace: false }),
    ).rejects.toThrow('--replace');
  });

  it('names the cause when the dump is not readable', async () => {
    // A link loop fails like a denied permission, and also for root.
    const backupPath = path.join(root, 'loop');
    await symlink(backupPath, backupPath);

    await expect(replaceWith(backupPath)).rejects.toThrow('ELOOP');
  });

  it('is refused while a server is connected', async () => {
    const backupPath = await backUp();
    const server = await createContext(context.config);

    await expect(replaceWith(backupPath)).rejects.toThrow('stop the server');

    await server.pool.end();
  });

  it('changes nothing when the dump is truncated', async () => {
    const backupPath = await backUp();
    const dumpPath = path.join(backupPath, 'database.dump');
    await truncate(dumpPath, (await stat(dumpPath)).size - 100);
    await createSignedInUser(context, 'member');

    await expect(replaceWith(backupPath)).rejects.toThrow('pg_restore failed');

    expect(await listEmails()).toHaveLength(2);
  });
});
