import { parseConfig, type Config } from '../src/config.js';

export function createTestConfig(environment: NodeJS.ProcessEnv): Config {
  return parseConfig({
    PORT: '0',
    PUBLIC_URL: 'https://api.oulfa.test',
    SMTP_URL: 'smtp://smtp.oulfa.test',
    MAIL_FROM: 'Oulfa <contact@oulfa.test>',
    MEDIA_DIRECTORY: '.data/test-media',
    LOG_LEVEL: 'error',
    ...environment,
  });
}
