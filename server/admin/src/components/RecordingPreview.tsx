import { Alert, Box, Skeleton, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { useGetOne } from 'react-admin';
import { formatDuration, formatFileSize } from './formatQuantity';
import type { Recording } from './useRecordingUpload';

export const MEDIA_TYPE_LABELS = { audio: 'Audio', video: 'Vidéo' };

export function RecordingPreview({ id }: { id: string }): ReactElement {
  const { data, error } = useGetOne<Recording>('media/recordings', { id });
  if (error) return <Alert severity="error">{error.message}</Alert>;
  if (!data) return <Skeleton variant="rounded" height={54} />;

  const { mediaType, mediaUrl, durationSec, sizeBytes } = data;
  return (
    <div>
      <Box
        component={mediaType}
        src={mediaUrl}
        controls
        preload="metadata"
        aria-label="Aperçu du fichier"
        sx={{ display: 'block', width: '100%', maxWidth: 480, borderRadius: 1 }}
      />
      <Typography variant="body2" color="textSecondary" sx={{ mt: 1 }}>
        {MEDIA_TYPE_LABELS[mediaType]} · {formatDuration(durationSec)} ·{' '}
        {formatFileSize(sizeBytes)}
      </Typography>
    </div>
  );
}
