import path from 'node:path';

/** npm runs a script in the package's directory, and keeps the caller's in INIT_CWD. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', argument);
}
