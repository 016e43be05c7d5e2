import type { ReactElement } from 'react';
import { useFieldValue } from 'react-admin';
import { RecordingInput } from './RecordingInput';
import { StatusChip } from './StatusChip';

export function AudioInput(): ReactElement {
  return (
    <RecordingInput
      source="audioId"
      label="Audio"
      mediaType="audio"
      isRecitation
    />
  );
}

export function AudioField(): ReactElement {
  return useFieldValue({ source: 'audioId' }) ? (
    <StatusChip label="Avec audio" tone="positive" />
  ) : (
    <StatusChip label="Sans audio" tone="neutral" />
  );
}
