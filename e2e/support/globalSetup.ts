import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const runCommand = promisify(execFile);

/** The tests run against production builds of the preview and the back office. */
export default async function buildPages(): Promise<void> {
  await Promise.all([
    runCommand('npx', ['vite', 'build', '-c', 'dev/preview/vite.config.ts']),
    runCommand('npm', ['run', 'build', '-w', 'admin', '--if-present'], {
      cwd: 'server',
    }),
  ]);
}
