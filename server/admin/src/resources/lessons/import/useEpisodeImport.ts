import { useQueries, useQueryClient } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { useEffect, useRef, useState } from 'react';
import {
  cancelConversion,
  createRecordingQuery,
  uploadRecording,
  type UploadedRecording,
} from '../../../components/recordings/uploadRecording';
import { listTitledFiles } from './episodeTitles';

interface ImportRow {
  /** The id of the future episode. */
  id: string;
  file: File;
  title: string;
  /** From 0 to 1, once the upload has started. */
  uploadFraction?: number;
  uploadError?: string;
  mediaId?: string;
}

export type ImportedFile = ImportRow & { recording?: UploadedRecording };

export interface EpisodeImportState {
  rows: ImportedFile[];
  addFiles(files: File[]): void;
  retryUpload(row: ImportedFile): void;
  setTitle(id: string, title: string): void;
  moveRow(index: number, targetIndex: number): void;
  /** Stops the row's upload or conversion. */
  cancelRow(row: ImportedFile): void;
  /** Drops the rows that have become episodes. */
  removeRows(ids: string[]): void;
}

/** Files are sent one at a time, so that the first is converted while the others leave. */
export function useEpisodeImport(existingCount: number): EpisodeImportState {
  const queryClient = useQueryClient();
  const [rows, setRows] = useState<ImportRow[]>([]);
  const [limitUploads] = useState(() => pLimit(1));
  const controllersRef = useRef(new Map<string, AbortController>());
  const mediaIds = rows.flatMap(({ mediaId }) => mediaId ?? []);
  const recordings = useQueries({
    queries: mediaIds.map(createRecordingQuery),
  }).map(({ data }) => data);

  useEffect(() => {
    const controllers = controllersRef.current;
    return () => controllers.forEach((controller) => controller.abort());
  }, []);

  function updateRow(id: string, changes: Partial<ImportRow>): void {
    setRows((current) =>
      current.map((row) => (row.id === id ? { ...row, ...changes } : row)),
    );
  }

  function removeRows(ids: string[]): void {
    setRows((current) => current.filter(({ id }) => !ids.includes(id)));
  }

  async function uploadRow({ id, file }: ImportRow): Promise<void> {
    const controller = new AbortController();
    controllersRef.current.set(id, controller);
    updateRow(id, {
      uploadError: undefined,
      uploadFraction: undefined,
      mediaId: undefined,
    });
    try {
      const recording = await limitUploads(uploadRecording, file, {
        signal: controller.signal,
        onProgress: (uploadFraction) => updateRow(id, { uploadFraction }),
      });
      queryClient.setQueryData(
        createRecordingQuery(recording.id).queryKey,
        recording,
      );
      updateRow(id, { mediaId: recording.id });
    } catch (error) {
      updateRow(id, { uploadError: (error as Error).message });
    }
  }

  return {
    rows: rows.map((row) => ({
      ...row,
      recording: recordings.find((recording) => recording?.id === row.mediaId),
    })),
    addFiles(files) {
      const isNew = ({ name, size }: File): boolean =>
        !rows.some(({ file }) => file.name === name && file.size === size);
      const newRows = listTitledFiles(
        files.filter(isNew),
        existingCount + rows.length + 1,
      ).map((row) => ({ ...row, id: crypto.randomUUID() }));
      setRows((current) => [...current, ...newRows]);
      for (const row of newRows) void uploadRow(row);
    },
    retryUpload: (row) => void uploadRow(row),
    setTitle: (id, title) => updateRow(id, { title }),
    moveRow: (index, targetIndex) =>
      setRows((current) =>
        current
          .toSpliced(index, 1)
          .toSpliced(targetIndex, 0, ...current.slice(index, index + 1)),
      ),
    cancelRow({ id, mediaId }) {
      controllersRef.current.get(id)?.abort();
      if (mediaId) void cancelConversion(mediaId);
      removeRows([id]);
    },
    removeRows,
  };
}

export function hasFailed({ uploadError, recording }: ImportedFile): boolean {
  return uploadError !== undefined || recording?.status === 'failed';
}
