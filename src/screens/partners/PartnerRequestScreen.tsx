import { useState, type ReactElement } from 'react';
import { QueryView } from '../../components/QueryView';
import {
  Button,
  ConfirmSheet,
  EmptyState,
  IconButton,
  Screen,
  ScreenBody,
  ScreenHeader,
  screenStyles,
} from '../../components/ui';
import {
  usePartnerRequests,
  type ListedRequest,
} from '../../hooks/usePartners';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { RequestStatus } from './RequestStatus';
import { RequestSummary } from './RequestSummary';

export function PartnerRequestScreen({
  navigation,
  route: { params },
}: ScreenProps<'PartnerRequest'>): ReactElement {
  const { partnerRequests, reportError } = useServices();
  const showToast = useToast();
  const { requests, query } = usePartnerRequests();
  const [isConfirming, setIsConfirming] = useState(false);
  const request = requests.find(({ id }) => id === params.id);
  const isUnsent = request?.isSent === false;

  async function discardRequest(): Promise<void> {
    const isConfirmed = await partnerRequests.queue.discard(params.id);
    if (!isConfirmed) showToast(t('outbox.withdrawalPending'));
  }

  function getMainAction({ id, status, partner }: ListedRequest) {
    if (status === 'rejected') {
      return {
        icon: 'pencil-outline',
        label: t('partners.request.edit'),
        onPress: () =>
          navigation.replace('PartnerRequestForm', { partner, rejectedId: id }),
      } as const;
    }
    if (status === 'failed') {
      return {
        icon: 'refresh',
        label: t('common.retry'),
        onPress: () => void partnerRequests.queue.retry(),
      } as const;
    }
    return {
      variant: 'outline',
      label: t('partners.request.done'),
      onPress: () => navigation.goBack(),
    } as const;
  }

  return (
    <Screen
      footer={
        request && (
          <Button {...getMainAction(request)} style={screenStyles.fill} />
        )
      }
    >
      <ScreenHeader
        title={t('partners.request.title')}
        subtitle={request?.partner.name}
        action={
          isUnsent && (
            <IconButton
              icon="trash-can-outline"
              label={t('partners.request.discard.action')}
              onPress={() => setIsConfirming(true)}
            />
          )
        }
      />
      <ScreenBody>
        {request ? (
          <>
            <RequestStatus request={request} />
            <RequestSummary request={request} />
          </>
        ) : (
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon="email-outline"
                title={t('partners.request.unavailable')}
              />
            )}
          </QueryView>
        )}
      </ScreenBody>
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming && isUnsent}
        title={t('partners.request.discard.title')}
        message={t('partners.request.discard.message')}
        confirmLabel={t('common.delete')}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => {
          navigation.goBack();
          discardRequest().catch(reportError);
        }}
      />
    </Screen>
  );
}
