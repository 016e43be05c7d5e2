import type { ReactElement } from 'react';
import type { OutboxStatus } from '../hooks/useOutboxEntries';
import { t } from '../i18n';
import { Badge } from './ui';

export function OutboxBadge({
  status,
}: {
  status: OutboxStatus;
}): ReactElement {
  return (
    <Badge
      label={t(`outbox.status.${status}`)}
      tone={status === 'rejected' ? 'error' : 'gold'}
    />
  );
}
