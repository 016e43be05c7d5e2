import NotifyIcon from '@mui/icons-material/NotificationsActiveOutlined';
import { Button } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { Confirm, useNotify, useRecordContext, useRefresh } from 'react-admin';
import { api } from '../../api/client';
import { NotificationChip } from '../../components/NotificationChip';
import type { NewsRecord } from './labels';

/** Shows the state of an item's notification, and offers to send it when it is published. */
export function NotifyButton(): ReactElement | null {
  const record = useRecordContext<NewsRecord>();
  const notify = useNotify();
  const refresh = useRefresh();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!record) return null;
  if (record.notifiedAt || record.status !== 'published') {
    return <NotificationChip />;
  }

  const sendNotification = (): void => {
    setIsConfirming(false);
    api
      .POST('/staff/news/{id}/notify', { params: { path: { id: record.id } } })
      .then(
        () => notify('Notification envoyée'),
        (error: Error) => notify(error.message, { type: 'error' }),
      )
      .finally(refresh);
  };

  return (
    <>
      <Button
        size="small"
        startIcon={<NotifyIcon />}
        onClick={(event) => {
          // A click on the row opens the item.
          event.stopPropagation();
          setIsConfirming(true);
        }}
      >
        Notifier
      </Button>
      <Confirm
        isOpen={isConfirming}
        title={'Envoyer la notification\u00a0?'}
        content={
          <p>
            «&nbsp;{record.title}&nbsp;» sera annoncée une seule fois, à toutes
            les personnes qui suivent cette catégorie.
          </p>
        }
        confirm="Envoyer"
        onConfirm={sendNotification}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
