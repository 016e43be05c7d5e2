import type { ReactElement } from 'react';
import { StatusChip } from './StatusChip';

type PublicationStatus = 'draft' | 'published';

export const PUBLICATION_LABELS: Record<PublicationStatus, string> = {
  draft: 'Brouillon',
  published: 'Publié',
};

export function PublicationChip({
  status,
}: {
  status: PublicationStatus;
}): ReactElement {
  return (
    <StatusChip
      label={PUBLICATION_LABELS[status]}
      tone={status === 'published' ? 'positive' : 'neutral'}
    />
  );
}
