import concurrently from 'concurrently';
import { existsSync } from 'node:fs';

if (!existsSync('server/node_modules')) {
  console.error('The server has no packages: run `npm ci --prefix server`.');
  process.exit(1);
}

const { result } = concurrently(
  [
    {
      name: 'server',
      cwd: 'server',
      command: 'npm run --silent dev',
    },
    {
      name: 'metro',
      command: 'react-native start --host 127.0.0.1 --no-interactive',
    },
    {
      name: 'preview',
      command: 'vite -c dev/preview/vite.config.ts --clearScreen false',
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);

result.catch(() => {
  // concurrently has already printed the output of the command that failed.
  process.exitCode = 1;
});
