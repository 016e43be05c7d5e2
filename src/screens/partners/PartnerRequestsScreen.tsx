import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SessionExpiredNotice } from '../../components/account/SessionExpiredNotice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import {
  EmptyState,
  ListSkeleton,
  Screen,
  ScreenHeader,
  screenStyles,
  VirtualList,
} from '../../components/ui';
import { usePartnerRequests } from '../../hooks/usePartners';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { RequestCard } from './RequestCard';

export function PartnerRequestsScreen({
  navigation,
}: ScreenProps<'PartnerRequests'>): ReactElement {
  const { partnerRequests } = useServices();
  const isExpired = useSession().status === 'expired';
  const { requests, query } = usePartnerRequests();
  const pullToRefresh = usePullToRefresh(() => {
    void partnerRequests.queue.retry();
    return query.refetch();
  });
  const placeholder = (
    <QueryView
      query={query}
      skeleton={<ListSkeleton rowCount={3} coverSize={48} />}
    >
      {() => (
        <EmptyState
          icon="email-outline"
          title={t('partners.requests.empty.title')}
          message={t('partners.requests.empty.message')}
          action={{
            label: t('partners.requests.empty.action'),
            onPress: () => navigation.popTo('Partners'),
          }}
        />
      )}
    </QueryView>
  );
  return (
    <Screen>
      <ScreenHeader title={t('partners.requests.title')} />
      <View style={screenStyles.toolbar}>
        {isExpired ? <SessionExpiredNotice /> : <OfflineBanner query={query} />}
      </View>
      <VirtualList
        {...pullToRefresh}
        data={requests}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <RequestCard request={item} />}
        ListEmptyComponent={isExpired ? null : placeholder}
      />
    </Screen>
  );
}
