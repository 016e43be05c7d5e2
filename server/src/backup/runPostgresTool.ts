import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Runs a PostgreSQL client program. The password goes through the environment, which `ps` does not show. */
export async function runPostgresTool(
  program: 'pg_dump' | 'pg_restore' | 'psql',
  options: string[],
  databaseUrl?: string,
): Promise<void> {
  const env = { ...process.env };
  const connection: string[] = [];
  if (databaseUrl) {
    const url = new URL(databaseUrl);
    if (url.password) env.PGPASSWORD = decodeURIComponent(url.password);
    url.password = '';
    connection.push('--no-password', `--dbname=${url.href}`);
  }
  try {
    await promisify(execFile)(program, [...connection, ...options], { env });
  } catch (error) {
    const { code, stderr } = error as { code?: unknown; stderr?: string };
    const reason =
      code === 'ENOENT'
        ? 'it is not installed, or not in PATH'
        : stderr?.trim();
    throw new Error(`${program} failed: ${reason}`, { cause: error });
  }
}
