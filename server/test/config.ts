import { parseConfig, type Config } from '../src/config.js';

export function createTestEnvironment(
  overrides: NodeJS.ProcessEnv,
): NodeJS.ProcessEnv {
  return {
    HOST: '127.0.0.1',
    PORT: '0',
    PUBLIC_URL: 'https://api.oulfa.test',
    SMTP_URL: 'smtp://smtp.oulfa.test',
    MAIL_FROM: 'Oulfa <contact@oulfa.test>',
    MEDIA_DIRECTORY: '.data/test-media',
    OPERATOR_NAME: 'Association de test',
    OPERATOR_EMAIL: 'contact@oulfa.test',
    TRUSTED_PROXY_COUNT: '1',
    LOG_LEVEL: 'error',
    ...overrides,
  };
}

export function createTestConfig(overrides: NodeJS.ProcessEnv): Config {
  return parseConfig(createTestEnvironment(overrides));
}
