import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SessionExpiredNotice } from '../../components/account/SessionExpiredNotice';
import { EmptyState, Notice, type IconName } from '../../components/ui';
import type { ListedRequest } from '../../hooks/usePartners';
import { t } from '../../i18n';
import { UploadProgress } from './UploadProgress';

const STATUS_ICONS: Record<ListedRequest['status'], IconName> = {
  queued: 'clock-outline',
  sending: 'cloud-upload-outline',
  failed: 'clock-alert-outline',
  rejected: 'alert-circle-outline',
  sent: 'check',
  seen: 'eye-outline',
  closed: 'archive-outline',
};

export function RequestStatus({
  request,
}: {
  request: ListedRequest;
}): ReactElement {
  return (
    <>
      <View aria-live="polite">
        <EmptyState
          isCompact
          icon={STATUS_ICONS[request.status]}
          title={
            request.isSent
              ? t(`partners.request.status.${request.status}`)
              : t(`outbox.status.${request.status}`)
          }
          message={t(`partners.request.explanations.${request.status}`)}
        />
      </View>
      <UploadProgress request={request} />
      {!request.isSent && request.rejection && (
        <Notice tone="error" message={request.rejection.message} />
      )}
      {!request.isSent && request.failureMessage && (
        <Notice
          tone="warning"
          icon="timer-sand"
          message={request.failureMessage}
        />
      )}
      <SessionExpiredNotice />
    </>
  );
}
