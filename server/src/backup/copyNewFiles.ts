import { existsSync, statSync } from 'node:fs';
import { copyFile, link, mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

interface CopyOptions {
  /** An earlier copy. Its files are hard-linked, so they take no more space. */
  linkDirectory?: string;
  excludedDirectory?: string;
}

/**
 * Copies the files that `target` lacks. A media file never changes once it is whole, so its name
 * and size identify it. A file that the running server deletes meanwhile is skipped.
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
      } else if (!isCopyOf(sourcePath, targetPath)) {
        await copyOrLinkFile(sourcePath, targetPath, linkPath);
      }
    } catch (error) {
      if (existsSync(sourcePath)) throw error;
    }
  }
}

function isCopyOf(sourcePath: string, copyPath: string): boolean {
  return (
    statSync(copyPath, { throwIfNoEntry: false })?.size ===
    statSync(sourcePath).size
  );
}

async function copyOrLinkFile(
  sourcePath: string,
  targetPath: string,
  linkPath: string | undefined,
): Promise<void> {
  // Overwriting in place would also change the backups that share the file.
  await rm(targetPath, { force: true });
  if (linkPath && isCopyOf(sourcePath, linkPath))
    await link(linkPath, targetPath);
  else await copyFile(sourcePath, targetPath);
}
