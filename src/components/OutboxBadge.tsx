import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OutboxStatus } from '../hooks/useOutboxEntries';
import { Badge } from './ui';

export function OutboxBadge({
  status,
}: {
  status: OutboxStatus;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`outbox.status.${status}`)}
      tone={status === 'rejected' ? 'error' : 'gold'}
    />
  );
}
