import { MAX_ATTACHMENT_BYTES } from '../api/rules.generated';

/** The iOS photo picker reports `image/jpg`, and some Android providers report no specific type. */
const ACCEPTED_TYPES = [
  'application/pdf',
  'image/jpeg',
  'image/jpg',
  'image/png',
  'application/octet-stream',
];

export type AttachmentProblem = 'tooLarge' | 'unsupportedType';

/** Checks the declared `mimeType` and `sizeBytes`. The server checks the content. */
export function findAttachmentProblem(file: {
  mimeType: string | null;
  sizeBytes: number | null;
}): AttachmentProblem | null {
  if (file.mimeType && !ACCEPTED_TYPES.includes(file.mimeType)) {
    return 'unsupportedType';
  }
  return (file.sizeBytes ?? 0) > MAX_ATTACHMENT_BYTES ? 'tooLarge' : null;
}
