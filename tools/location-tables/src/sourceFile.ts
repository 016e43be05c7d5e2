import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Reads a data file by path, because the `exports` of the source packages hide their data. */
export function readSourceFile(packagePath: string): Buffer {
  return readFileSync(path.join(__dirname, '../node_modules', packagePath));
}

export function readSourceJson<Content>(packagePath: string): Content {
  return JSON.parse(readSourceFile(packagePath).toString()) as Content;
}
