import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, it, onTestFinished } from 'vitest';
import { createTestConfig } from '../test/config.js';
import { parseConfig } from './config.js';
import { createContext } from './context.js';

const DATABASE_URL = 'postgres://oulfa@127.0.0.1/oulfa';

it.each([
  'DATABASE_URL',
  'PUBLIC_URL',
  'SMTP_URL',
  'MAIL_FROM',
  'MEDIA_DIRECTORY',
  'OPERATOR_NAME',
  'OPERATOR_EMAIL',
])('has no default for %s', (name) => {
  expect(() => parseConfig({})).toThrow(name);
});

it.each([
  ['PUBLIC_URL', 'http://api.oulfa.test'],
  ['PUBLIC_URL', 'http://localhost.oulfa.test'],
  ['DATABASE_URL', 'mysql://127.0.0.1/oulfa'],
  ['PUBLIC_URL', 'https://oulfa.test/api'],
  ['PUBLIC_URL', 'api.oulfa.test'],
  ['SMTP_URL', 'smtp://smtp.oulfa.test?ignoreTLS=true'],
  ['SMTP_URL', 'smtps://smtp.oulfa.test?tls.rejectUnauthorized=false'],
  ['TRUSTED_PROXY_COUNT', '0'],
  ['OPERATOR_NAME', ' '],
  ['PORT', '70000'],
])('refuses %s=%s', (name, value) => {
  expect(() => createTestConfig({ DATABASE_URL, [name]: value })).toThrow(name);
});

it('drops the trailing slash of PUBLIC_URL', () => {
  const config = createTestConfig({
    DATABASE_URL,
    PUBLIC_URL: 'https://api.oulfa.test/',
  });

  expect(config.publicUrl).toBe('https://api.oulfa.test');
});

it('names the database address without its password when it cannot connect', async () => {
  const peer = createServer((socket) => socket.destroy()).listen(
    0,
    '127.0.0.1',
  );
  onTestFinished(() => void peer.close());
  await once(peer, 'listening');
  const address = `127.0.0.1:${peer.address().port}/oulfa`;
  const config = createTestConfig({
    DATABASE_URL: `postgres://oulfa:secret@${address}`,
  });

  const error = await createContext(config).catch((error) => error);

  expect(error.message).toContain(`postgres://oulfa@${address}`);
  expect(error.message).toContain('DATABASE_URL');
});
