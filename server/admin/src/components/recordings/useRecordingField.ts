import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState, type Ref } from 'react';
import { useInput } from 'react-admin';
import { useFormContext } from 'react-hook-form';
import {
  cancelConversion,
  createRecordingQuery,
  isConverting,
  uploadRecording,
  type MediaType,
  type UploadedRecording,
} from './uploadRecording';

export interface RecordingFieldOptions {
  source: string;
  /** Accepts both types when omitted. */
  mediaType?: MediaType;
  isRequired?: boolean;
  /** Keeps the loudness and the quality of the sound. */
  isRecitation?: boolean;
  /** For a resource whose server route accepts the id of a conversion. */
  canSaveWhileConverting?: boolean;
}

interface RecordingField {
  id: string | null;
  focusRef: Ref<HTMLButtonElement>;
  /** From 0 to 1, or null when no upload is running. */
  uploadFraction: number | null;
  isConverting: boolean;
  /** True while the file that was just chosen is not playable. */
  canCancel: boolean;
  errorMessage: string | undefined;
  upload(file: File): Promise<void>;
  /** Brings back the file that the field held before. */
  cancel(): void;
  clear(): void;
}

/** Leaving the page cancels an upload, but not a conversion. */
export function useRecordingField({
  source,
  isRequired,
  canSaveWhileConverting,
  ...uploadOptions
}: RecordingFieldOptions): RecordingField {
  const queryClient = useQueryClient();
  const { trigger, getFieldState } = useFormContext();
  const controllerRef = useRef<AbortController>(null);
  const [uploadFraction, setUploadFraction] = useState<number | null>(null);
  const [uploadError, setUploadError] = useState<string>();
  const [replaced, setReplaced] = useState<{ id: string | null } | null>(null);

  // The form may call the validator of an earlier render, so it reads no state.
  function validate(value: string | null): string | undefined {
    if (controllerRef.current) return 'Attendez la fin de l’envoi.';
    if (!value) return isRequired ? 'Choisissez un fichier.' : undefined;
    if (canSaveWhileConverting) return undefined;
    const recording = queryClient.getQueryData<UploadedRecording>(
      createRecordingQuery(value).queryKey,
    );
    if (recording?.status === 'failed') return 'Choisissez un autre fichier.';
    return isConverting(recording)
      ? 'Attendez la fin de la conversion.'
      : undefined;
  }

  const { field, fieldState } = useInput({ source, validate });
  const id: string | null = field.value || null;
  const recording = useQuery(createRecordingQuery(id ?? '')).data;
  const status = recording?.status;
  const isUploading = uploadFraction !== null;

  useEffect(() => () => controllerRef.current?.abort(), []);
  useEffect(() => {
    // The end of an upload or of a conversion outdates the error that asked to wait for it.
    if (getFieldState(field.name).invalid) void trigger(field.name);
  }, [status, isUploading, getFieldState, trigger, field.name]);

  async function upload(file: File): Promise<void> {
    const controller = new AbortController();
    controllerRef.current = controller;
    setUploadError(undefined);
    try {
      const uploaded = await uploadRecording(file, {
        ...uploadOptions,
        signal: controller.signal,
        onProgress: setUploadFraction,
      });
      queryClient.setQueryData(
        createRecordingQuery(uploaded.id).queryKey,
        uploaded,
      );
      if (!replaced || status === 'ready') setReplaced({ id });
      controllerRef.current = null;
      field.onChange(uploaded.id);
    } catch (error) {
      controllerRef.current = null;
      if (!controller.signal.aborted) setUploadError((error as Error).message);
    }
    setUploadFraction(null);
  }

  function cancel(): void {
    if (controllerRef.current) return controllerRef.current.abort();
    if (id) void cancelConversion(id);
    field.onChange(replaced?.id ?? null);
    setReplaced(null);
  }

  return {
    id,
    focusRef: field.ref,
    uploadFraction,
    isConverting: isConverting(recording),
    canCancel:
      isUploading || (replaced !== null && id !== null && status !== 'ready'),
    errorMessage: uploadError ?? fieldState.error?.message,
    upload,
    cancel,
    clear: () => field.onChange(null),
  };
}
