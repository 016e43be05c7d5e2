import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import { QueryView } from '../../components/QueryView';
import {
  EmptyState,
  LargeTitle,
  ListSkeleton,
  Screen,
  ScreenBody,
} from '../../components/ui';
import { usePartnerRequests, usePartners } from '../../hooks/usePartners';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { t } from '../../i18n';
import { LinkCard } from './LinkCard';
import { PartnerCover } from './PartnerCover';
import { RequestsCard } from './RequestsCard';

const COVER_SIZE = 64;
export function PartnersScreen(): ReactElement {
  const navigation = useNavigation();
  const query = usePartners();
  const { requests, query: requestsQuery } = usePartnerRequests();
  const pullToRefresh = usePullToRefresh(() =>
    Promise.all([query.refetch(), requestsQuery.refetch()]),
  );
  return (
    <Screen>
      <ScreenBody refreshControl={<RefreshControl {...pullToRefresh} />}>
        <LargeTitle
          title={t('partners.title')}
          subtitle={t('partners.subtitle')}
        />
        {requests.length > 0 && <RequestsCard requests={requests} />}
        <QueryView
          query={query}
          skeleton={<ListSkeleton coverSize={COVER_SIZE} />}
        >
          {(partners) =>
            partners.length === 0 ? (
              <EmptyState
                icon="handshake-outline"
                title={t('partners.empty.title')}
                message={t('partners.empty.message')}
              />
            ) : (
              partners.map((partner) => (
                <LinkCard
                  key={partner.id}
                  leading={<PartnerCover partner={partner} size={COVER_SIZE} />}
                  title={partner.name}
                  subtitle={partner.summary}
                  onPress={() =>
                    navigation.navigate('Partner', { id: partner.id })
                  }
                />
              ))
            )
          }
        </QueryView>
      </ScreenBody>
    </Screen>
  );
}
