import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';
import { api, readData, type Schemas } from '../../api/client';
import { uploadFile } from '../../api/uploadFile';

export type UploadedRecording = Schemas['UploadedRecording'];
export type MediaType = UploadedRecording['mediaType'];

const MAX_FILE_BYTES = 1024 ** 3;
const POLL_INTERVAL_MS = 1500;

const WRONG_TYPE_MESSAGES = {
  audio: 'Ce fichier est une vidéo. Choisissez un fichier audio.',
  video: 'Ce fichier n’a pas d’image. Choisissez une vidéo.',
};

/** Some systems know no media type for these extensions. */
export const ACCEPTED_FILES = {
  audio: 'audio/*,.opus,.amr,.aac,.m4a,.caf',
  video: 'video/*,.mkv,.3gp,.mov',
};

export function isConverting(
  recording: UploadedRecording | null | undefined,
): boolean {
  return recording?.status === 'queued' || recording?.status === 'converting';
}

/** It polls until the conversion has ended. */
export function createRecordingQuery(
  id: string,
): UseQueryOptions<UploadedRecording, Error, UploadedRecording, string[]> {
  return queryOptions({
    queryKey: ['recording', id],
    queryFn: () =>
      readData(
        api.GET('/staff/media/recordings/{id}', { params: { path: { id } } }),
      ),
    enabled: id !== '',
    refetchInterval: ({ state }) =>
      isConverting(state.data) && POLL_INTERVAL_MS,
  });
}

/** A conversion that cannot be cancelled runs to its end, and the server then deletes its unused file. */
export async function cancelConversion(id: string): Promise<void> {
  await Promise.allSettled([
    api.DELETE('/staff/media/recordings/{id}/conversion', {
      params: { path: { id } },
    }),
  ]);
}

interface RecordingUploadOptions {
  /** Accepts both types when omitted. */
  mediaType?: MediaType;
  isRecitation?: boolean;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** Rejects with a message for the editor. */
export async function uploadRecording(
  file: File,
  { mediaType, isRecitation, ...options }: RecordingUploadOptions,
): Promise<UploadedRecording> {
  if (file.size > MAX_FILE_BYTES)
    throw new Error('Ce fichier dépasse 1\u00a0Go.');
  const recording = await uploadFile('/staff/media/recordings', file, {
    ...options,
    query: { isRecitation },
  });
  if (!mediaType || recording.mediaType === mediaType) return recording;
  await cancelConversion(recording.id);
  throw new Error(WRONG_TYPE_MESSAGES[mediaType]);
}
