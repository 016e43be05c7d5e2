import path from 'node:path';
import { serverDirectory } from '../../src/paths.js';

export function getDemoMediaPath(fileName: string): string {
  return path.join(serverDirectory, 'dev/media', fileName);
}
