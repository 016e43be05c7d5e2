import uuid from 'react-native-uuid';
import {
  findAttachmentProblem,
  type AttachmentProblem,
} from '../../domain/partners/attachmentRules';
import { t } from '../../i18n';
import type { PickedFile } from '../../platform/filePicker';
import type { FileSystem } from '../../platform/fileSystem';

const DIRECTORY = 'attachments';

/** The app's own copy of a picked file. */
export interface LocalAttachment {
  path: string;
  fileName: string;
  sizeBytes: number;
}

async function listCopies(
  fileSystem: FileSystem,
): Promise<{ path: string; sizeBytes: number }[]> {
  const entries = await fileSystem.listFiles(DIRECTORY);
  return entries.map(({ name, sizeBytes }) => ({
    path: `${DIRECTORY}/${name}`,
    sizeBytes,
  }));
}

/** Resolves to undefined when `path` does not exist. */
export async function findCopySize(
  fileSystem: FileSystem,
  path: string,
): Promise<number | undefined> {
  const copies = await listCopies(fileSystem);
  return copies.find((copy) => copy.path === path)?.sizeBytes;
}

/** A copy that no request comes to use stays until `removeUnusedCopies` runs. */
export async function copyAttachment(
  fileSystem: FileSystem,
  file: PickedFile,
): Promise<LocalAttachment | AttachmentProblem> {
  const problem = findAttachmentProblem(file);
  if (problem) return problem;

  const path = `${DIRECTORY}/${uuid.v4()}`;
  await fileSystem.copyFromUri(file.uri, path);
  const sizeBytes =
    file.sizeBytes ?? (await findCopySize(fileSystem, path)) ?? 0;
  const isPhoto = file.mimeType?.startsWith('image/');
  const fileName =
    file.name ?? t(`partners.attachment.${isPhoto ? 'photo' : 'document'}`);
  return (
    findAttachmentProblem({ ...file, sizeBytes }) ?? {
      path,
      fileName,
      sizeBytes,
    }
  );
}

export async function removeUnusedCopies(
  fileSystem: FileSystem,
  isUsed: (path: string) => boolean,
): Promise<void> {
  for (const { path } of await listCopies(fileSystem)) {
    if (!isUsed(path)) await fileSystem.remove(path);
  }
}
