import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

export const launchOptions: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: ['--autoplay-policy=no-user-gesture-required', '--disable-quic'],
};

export const phoneOptions = {
  viewport: { width: 390, height: 844 },
  locale: 'fr-FR',
  timezoneId: 'Europe/Brussels',
} satisfies BrowserContextOptions;
