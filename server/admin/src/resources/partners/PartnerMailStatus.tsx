import ResendIcon from '@mui/icons-material/ForwardToInboxOutlined';
import { Alert, AlertTitle, Button, Stack } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useNotify, useRefresh } from 'react-admin';
import { Link } from 'react-router';
import { api } from '../../api/client';
import type { RequestRecord } from './labels';

export function ResendMailButton({
  requestId,
}: {
  requestId: string;
}): ReactElement {
  const notify = useNotify();
  const refresh = useRefresh();
  const resend = useMutation({
    mutationFn: () =>
      api.POST('/staff/partner-requests/{id}/mail', {
        params: { path: { id: requestId } },
      }),
    onSuccess: () => refresh(),
    onError: (error) => notify(error.message, { type: 'error' }),
  });
  return (
    <Button
      variant="outlined"
      startIcon={<ResendIcon />}
      loading={resend.isPending}
      onClick={() => resend.mutate()}
    >
      Renvoyer l’e-mail
    </Button>
  );
}

export function MailFailureAlert({
  request: { id, partner, mailFailure },
}: {
  request: RequestRecord;
}): ReactElement {
  const isRefused = mailFailure === 'refused';
  return (
    <Alert severity="error" sx={{ overflowWrap: 'anywhere' }}>
      <AlertTitle>Le partenaire n’a pas reçu cette demande.</AlertTitle>
      {isRefused
        ? `L’e-mail a été refusé. Vérifiez l’adresse du partenaire (${partner.email}), puis renvoyez-le.`
        : 'Le serveur d’e-mail ne l’a pas pris en charge. Oulfa réessaie\u00a0; si la demande presse, téléphonez au partenaire.'}
      <Stack direction="row" sx={{ mt: 1.5, gap: 1, flexWrap: 'wrap' }}>
        <ResendMailButton requestId={id} />
        <Button component={Link} to={`/partners/${partner.id}`}>
          Ouvrir la fiche du partenaire
        </Button>
      </Stack>
    </Alert>
  );
}
