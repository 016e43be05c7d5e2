import MailIcon from '@mui/icons-material/ForwardToInboxOutlined';
import { Button } from '@mui/material';
import type { ReactElement } from 'react';
import { useNotify, useRecordContext } from 'react-admin';
import { api } from '../../api/client';
import type { StaffUser } from './labels';

export function ResendInvitationButton(): ReactElement | null {
  const user = useRecordContext<StaffUser>();
  const notify = useNotify();
  if (!user?.isInvitationPending || !user.isActive) return null;

  const resendInvitation = (): Promise<void> =>
    api
      .POST('/staff/users/{id}/invitation', {
        params: { path: { id: user.id } },
      })
      .then(
        () => notify('Invitation renvoyée'),
        (error: Error) => notify(error.message, { type: 'error' }),
      );

  return (
    <Button startIcon={<MailIcon />} onClick={() => void resendInvitation()}>
      Renvoyer l’invitation
    </Button>
  );
}
