import type { ReactElement } from 'react';
import { useRecordContext } from 'react-admin';
import { formatCount } from './formatQuantity';
import { StatusChip } from './StatusChip';

/** Says whether the record in context was announced and to how many devices, or will be. */
export function NotificationChip(): ReactElement | null {
  const record = useRecordContext<{
    notifiedAt: string | null;
    shouldNotify: boolean;
    receivedCount: number | null;
  }>();
  if (record?.notifiedAt) {
    const { receivedCount } = record;
    const label = receivedCount
      ? `Reçue par ${formatCount(receivedCount, 'téléphone')}`
      : 'Envoyée';
    return <StatusChip label={label} tone="positive" />;
  }
  return record?.shouldNotify ? (
    <StatusChip label="À la publication" tone="pending" />
  ) : null;
}
