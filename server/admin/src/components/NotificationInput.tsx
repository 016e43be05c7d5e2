import { Alert } from '@mui/material';
import type { ReactElement } from 'react';
import { BooleanInput, useRecordContext } from 'react-admin';
import { formatDateTime } from './formatDateTime';
import { formatCount } from './formatQuantity';

/** The `shouldNotify` switch of a record that is announced once, or the date of that announcement. */
export function NotificationInput(): ReactElement {
  const record = useRecordContext<{
    notifiedAt: string | null;
    receivedCount: number | null;
  }>();
  return record?.notifiedAt ? (
    <Alert severity="success" role="status" sx={{ my: 1 }}>
      Notification envoyée le {formatDateTime(record.notifiedAt)}.
      {record.receivedCount
        ? ` Reçue par ${formatCount(record.receivedCount, 'téléphone')}. Les autres la recevront à leur prochaine connexion, pendant 3 jours.`
        : null}
    </Alert>
  ) : (
    <BooleanInput
      source="shouldNotify"
      label="Envoyer une notification à la publication"
      helperText={false}
      sx={{ my: 1 }}
    />
  );
}
