import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Icon } from '../../components/ui';
import type { ListedRequest } from '../../hooks/usePartners';
import { t } from '../../i18n';
import { colors } from '../../theme';
import { LinkCard } from './LinkCard';

/** Opens "Mes demandes", and stands out while a request is unsent. */
export function RequestsCard({
  requests,
}: {
  requests: ListedRequest[];
}): ReactElement {
  const navigation = useNavigation();
  const openRequests = (): void => navigation.navigate('PartnerRequests');
  const unsentRequests = requests.filter((request) => !request.isSent);
  const rejectedRequest = unsentRequests.find(
    ({ status }) => status === 'rejected',
  );
  const unsentRequest = rejectedRequest ?? unsentRequests[0];

  if (!unsentRequest) {
    const count = requests.filter(({ status }) => status !== 'closed').length;
    return (
      <LinkCard
        leading={<Icon name="email-outline" color={colors.primary} />}
        title={t('partners.requests.title')}
        subtitle={t('partners.requests.openCount', { count })}
        onPress={openRequests}
      />
    );
  }
  return (
    <LinkCard
      isHighlighted
      leading={
        <Icon
          name={rejectedRequest ? 'alert-circle-outline' : 'clock-outline'}
          color={colors.goldText}
        />
      }
      title={
        rejectedRequest || unsentRequests.length === 1
          ? t(`partners.requests.titles.${unsentRequest.partner.kind}`)
          : t('partners.requests.unsentCount', { count: unsentRequests.length })
      }
      subtitle={t(`outbox.status.${unsentRequest.status}`)}
      onPress={openRequests}
    />
  );
}
