import { Box, Skeleton } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FailureText, RecordingStatus } from './RecordingStatus';
import { createRecordingQuery } from './uploadRecording';

export function RecordingPreview({ id }: { id: string }): ReactElement {
  const { data: recording, error } = useQuery(createRecordingQuery(id));
  if (!recording) {
    return error ? (
      <FailureText message={error.message} />
    ) : (
      <Skeleton variant="rounded" height={54} />
    );
  }
  return (
    <div>
      {recording.status === 'ready' && (
        <Box
          component={recording.mediaType}
          src={recording.mediaUrl}
          poster={recording.posterUrl ?? undefined}
          controls
          preload="metadata"
          aria-label="Aperçu du fichier"
          sx={{
            display: 'block',
            mb: 1,
            width: '100%',
            maxWidth: 480,
            maxHeight: 320,
            borderRadius: 1,
          }}
        />
      )}
      <RecordingStatus recording={recording} />
    </div>
  );
}
