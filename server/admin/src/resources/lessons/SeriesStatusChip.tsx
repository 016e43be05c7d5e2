import type { ReactElement } from 'react';
import { StatusChip } from '../../components/StatusChip';
import { SERIES_STATUS_LABELS, type SeriesRecord } from './labels';

export function SeriesStatusChip({
  series: { status, episodeCount },
}: {
  series: SeriesRecord;
}): ReactElement {
  if (status === 'published' && episodeCount === 0) {
    return <StatusChip label="En attente d’un épisode" tone="pending" />;
  }
  return (
    <StatusChip
      label={SERIES_STATUS_LABELS[status]}
      tone={status === 'published' ? 'positive' : 'neutral'}
    />
  );
}
