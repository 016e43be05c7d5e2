import { Alert } from '@mui/material';
import type { ReactElement } from 'react';
import { BooleanInput, useRecordContext } from 'react-admin';
import { formatDateTime } from './formatDateTime';

/** The `shouldNotify` switch of a record that is announced once, or the date of that announcement. */
export function NotificationInput(): ReactElement {
  const record = useRecordContext<{ notifiedAt: string | null }>();
  return record?.notifiedAt ? (
    <Alert severity="success" role="status" sx={{ my: 1 }}>
      Notification envoyée le {formatDateTime(record.notifiedAt)}.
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
