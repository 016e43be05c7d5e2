import CloseIcon from '@mui/icons-material/TaskAlt';
import { Box, Button, Divider, Stack, Typography } from '@mui/material';
import {
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Confirm, Show, useNotify, useRefresh } from 'react-admin';
import { DIRECTION_LABELS } from '../../../../src/sharedRules';
import { api } from '../../api/client';
import { formatDateTime } from '../../components/formatDateTime';
import { FORM_PAGE_STYLE } from '../../components/ResourceForm';
import { StatusChip } from '../../components/StatusChip';
import { AttachmentButton } from './AttachmentButton';
import { STATUS_LABELS, STATUS_TONES, type RequestRecord } from './labels';
import { MailFailureAlert, ResendMailButton } from './PartnerMailStatus';

const MAIL_POLL_INTERVAL_MS = 2000;

function Detail(props: { label: string; children: ReactNode }): ReactElement {
  return (
    <Box>
      <Typography variant="body2" color="textSecondary" gutterBottom>
        {props.label}
      </Typography>
      <Typography sx={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>
        {props.children}
      </Typography>
    </Box>
  );
}

function isMailQueued({ mailedAt, mailFailure }: RequestRecord): boolean {
  return !mailedAt && !mailFailure;
}

function describeMail(request: RequestRecord): string {
  if (request.mailedAt) return formatDateTime(request.mailedAt);
  return isMailQueued(request) ? 'En attente d’envoi' : 'Non transmis';
}

function RequestDetails({ request }: { request: RequestRecord }): ReactElement {
  const { id, status, attachment, translationDirection, mailedAt, closedAt } =
    request;
  const notify = useNotify();
  const refresh = useRefresh();
  const [isConfirming, setIsConfirming] = useState(false);

  const saveStatus = useCallback(
    (newStatus: 'seen' | 'closed') => {
      api
        .PUT('/staff/partner-requests/{id}/status', {
          params: { path: { id } },
          body: { status: newStatus },
        })
        .then(refresh, (error: Error) =>
          notify(error.message, { type: 'error' }),
        );
    },
    [id, notify, refresh],
  );

  useEffect(() => {
    if (status === 'sent') saveStatus('seen');
  }, [status, saveStatus]);

  return (
    <Stack sx={{ p: 3, gap: 2.5 }}>
      <Stack direction="row" sx={{ gap: 1.5, alignItems: 'center' }}>
        <Typography
          variant="h6"
          component="h2"
          sx={{ overflowWrap: 'anywhere' }}
        >
          {request.contactName}
        </Typography>
        <StatusChip label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />
      </Stack>
      {request.mailFailure && <MailFailureAlert request={request} />}
      <Stack direction="row" sx={{ columnGap: 6, rowGap: 2, flexWrap: 'wrap' }}>
        <Detail label="Contact">{request.contact}</Detail>
        <Detail label="Partenaire">{request.partner.name}</Detail>
        <Detail label="Réception">{formatDateTime(request.createdAt)}</Detail>
        <Detail label="E-mail au partenaire">{describeMail(request)}</Detail>
      </Stack>
      <Divider />
      {translationDirection && (
        <Detail label="Traduction">
          {DIRECTION_LABELS[translationDirection]}
        </Detail>
      )}
      <Detail label="Message">{request.message}</Detail>
      {attachment && (
        <Detail label="Pièce jointe">
          <AttachmentButton requestId={id} {...attachment} />
        </Detail>
      )}
      <Divider />
      {closedAt ? (
        <Typography variant="body2" color="textSecondary">
          Clôture&nbsp;: {formatDateTime(closedAt)}. La demande est supprimée 90
          jours après.
        </Typography>
      ) : (
        <Stack direction="row" sx={{ gap: 1.5, flexWrap: 'wrap' }}>
          <Button
            variant="contained"
            startIcon={<CloseIcon />}
            onClick={() => setIsConfirming(true)}
          >
            Clôturer la demande
          </Button>
          {mailedAt && <ResendMailButton requestId={id} />}
        </Stack>
      )}
      <Confirm
        isOpen={isConfirming}
        title={'Clôturer la demande\u00a0?'}
        content="Elle sera supprimée dans 90 jours, avec sa pièce jointe."
        confirm="Clôturer"
        onConfirm={() => {
          setIsConfirming(false);
          saveStatus('closed');
        }}
        onClose={() => setIsConfirming(false)}
      />
    </Stack>
  );
}

/** Opening a new request marks it as seen. */
export function RequestPage(): ReactElement {
  return (
    <Show<RequestRecord>
      title="Demande"
      actions={false}
      queryOptions={{
        refetchInterval: ({ state: { data } }) =>
          data && isMailQueued(data) ? MAIL_POLL_INTERVAL_MS : false,
      }}
      sx={FORM_PAGE_STYLE}
      render={({ record }) => record && <RequestDetails request={record} />}
    />
  );
}
