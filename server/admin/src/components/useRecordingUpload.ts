import { useEffect, useRef, useState } from 'react';
import type { Schemas } from '../api/client';
import { uploadFile } from '../api/uploadFile';

export type Recording = Schemas['StaffRecording'];

const MAX_FILE_BYTES = 1024 ** 3;

const WRONG_TYPE_MESSAGES = {
  audio: 'Ce fichier est une vidéo. Choisissez un fichier audio, MP3 ou M4A.',
  video: 'Ce fichier n’a pas d’image. Choisissez une vidéo MP4.',
};

export interface UploadProgress {
  fileName: string;
  /** From 0 to 1. */
  fraction: number;
}

interface RecordingUpload {
  /** Null when no upload is running. */
  progress: UploadProgress | null;
  errorMessage: string | null;
  start(file: File): Promise<void>;
  cancel(): void;
}

/** Leaving the page cancels the upload. */
export function useRecordingUpload(
  mediaType: Recording['mediaType'] | undefined,
  onUploaded: (recording: Recording) => void,
): RecordingUpload {
  const [progress, setProgress] = useState<UploadProgress | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function start(file: File): Promise<void> {
    if (file.size > MAX_FILE_BYTES) {
      setErrorMessage('Ce fichier dépasse 1\u00a0Go.');
      return;
    }
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setErrorMessage(null);
    try {
      const recording = await uploadFile('/staff/media/recordings', file, {
        onProgress: (fraction) =>
          setProgress({ fileName: file.name, fraction }),
        signal,
      });
      if (mediaType && recording.mediaType !== mediaType) {
        setErrorMessage(WRONG_TYPE_MESSAGES[mediaType]);
      } else {
        onUploaded(recording);
      }
    } catch (error) {
      if (!signal.aborted) setErrorMessage((error as Error).message);
    }
    setProgress(null);
  }

  return {
    progress,
    errorMessage,
    start,
    cancel: () => controllerRef.current?.abort(),
  };
}
