import { createRequire } from 'node:module';
import path from 'node:path';

/** Absolute path of server/, whether the code runs from src/ or from dist/. */
export const serverDirectory = path.dirname(
  createRequire(import.meta.url).resolve('#package'),
);
