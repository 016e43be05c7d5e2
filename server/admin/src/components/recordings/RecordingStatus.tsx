import { Box, LinearProgress, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { formatDuration, formatFileSize } from '../formatQuantity';
import type { UploadedRecording } from './uploadRecording';

const MEDIA_TYPE_LABELS = { audio: 'Audio', video: 'Vidéo' };

/** Without `fraction`, the bar shows no amount. */
function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction?: number;
}): ReactElement {
  const percent = Math.floor((fraction ?? 0) * 100);
  return (
    <Box sx={{ minWidth: 160 }}>
      <Typography variant="body2" noWrap sx={{ mb: 0.75 }}>
        {fraction === undefined ? label : `${label} · ${percent}\u00a0%`}
      </Typography>
      <LinearProgress
        aria-label={label}
        variant={fraction === undefined ? 'indeterminate' : 'determinate'}
        value={percent}
        sx={{ height: 6, borderRadius: 3 }}
      />
    </Box>
  );
}

export function UploadProgress({
  fraction,
}: {
  fraction: number;
}): ReactElement {
  return fraction < 1 ? (
    <ProgressBar label="Envoi" fraction={fraction} />
  ) : (
    <ProgressBar label="Vérification" />
  );
}

export function FailureText({
  message,
}: {
  message: string | null;
}): ReactElement {
  return (
    <Typography role="alert" variant="body2" color="error">
      {message}
    </Typography>
  );
}

/** The progress of a conversion, the cause of its failure, or the summary of its result. */
export function RecordingStatus({
  recording,
}: {
  recording: UploadedRecording;
}): ReactElement {
  if (recording.status === 'ready') {
    const { mediaType, durationSec, sizeBytes } = recording;
    return (
      <Typography variant="body2" color="textSecondary">
        {MEDIA_TYPE_LABELS[mediaType]} · {formatDuration(durationSec)} ·{' '}
        {formatFileSize(sizeBytes)}
      </Typography>
    );
  }
  if (recording.status === 'failed')
    return <FailureText message={recording.failureMessage} />;
  if (recording.status === 'queued') {
    return (
      <Typography variant="body2" sx={{ color: 'warning.main' }}>
        En attente de conversion
      </Typography>
    );
  }
  return (
    <ProgressBar
      label="Conversion"
      fraction={recording.progress || undefined}
    />
  );
}
