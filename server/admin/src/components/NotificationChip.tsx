import type { ReactElement } from 'react';
import { useRecordContext } from 'react-admin';
import { StatusChip } from './StatusChip';

/** Says whether the record in context was announced, or will be. */
export function NotificationChip(): ReactElement | null {
  const record = useRecordContext<{
    notifiedAt: string | null;
    shouldNotify: boolean;
  }>();
  if (record?.notifiedAt) return <StatusChip label="Envoyée" tone="positive" />;
  return record?.shouldNotify ? (
    <StatusChip label="À la publication" tone="pending" />
  ) : null;
}
