import { existsSync } from 'node:fs';
import { copyFile, link, mkdir, readdir, rename } from 'node:fs/promises';
import path from 'node:path';

interface CopyOptions {
  /** An earlier copy. Its files are hard-linked, so they take no more space. */
  linkDirectory?: string;
  excludedDirectory?: string;
}

/**
 * Copies the files that `target` lacks. A media file never changes, so its name identifies it.
 * A file that the running server deletes meanwhile is skipped.
 */
export async function copyNewFiles(
  source: string,
  target: string,
  { linkDirectory, excludedDirectory }: CopyOptions = {},
): Promise<void> {
  await mkdir(target, { recursive: true });
  for (const entry of await readdir(source, { withFileTypes: true })) {
    const sourcePath = path.join(source, entry.name);
    const targetPath = path.join(target, entry.name);
    const linkPath = linkDirectory && path.join(linkDirectory, entry.name);
    if (sourcePath === excludedDirectory) continue;
    try {
      if (entry.isDirectory()) {
        await copyNewFiles(sourcePath, targetPath, { linkDirectory: linkPath });
      } else if (!existsSync(targetPath)) {
        await copyOrLinkFile(sourcePath, targetPath, linkPath);
      }
    } catch (error) {
      if (existsSync(sourcePath)) throw error;
    }
  }
}

async function copyOrLinkFile(
  sourcePath: string,
  targetPath: string,
  linkPath: string | undefined,
): Promise<void> {
  if (linkPath && existsSync(linkPath)) return link(linkPath, targetPath);
  // Renamed once whole, so that an interrupted copy is not taken for the file.
  await copyFile(sourcePath, `${targetPath}.partial`);
  await rename(`${targetPath}.partial`, targetPath);
}
