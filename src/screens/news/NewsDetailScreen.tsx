import type { ReactElement } from 'react';
import { QueryPlaceholder } from '../../components/QueryView';
import {
  EmptyState,
  Screen,
  ScreenBody,
  ScreenHeader,
  Skeleton,
} from '../../components/ui';
import { useNewsItem } from '../../hooks/useNews';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { NewsArticle } from './NewsArticle';

export function NewsDetailScreen({
  navigation,
  route,
}: ScreenProps<'NewsDetail'>): ReactElement {
  const query = useNewsItem(route.params.id);
  if (query.data && !query.isUnavailable) {
    return <NewsArticle item={query.data} />;
  }
  return (
    <Screen>
      <ScreenHeader title={t('news.item')} />
      <ScreenBody>
        {query.isUnavailable ? (
          <EmptyState
            icon="archive-outline"
            title={t('news.unavailable.title')}
            message={t('news.unavailable.message')}
            action={{
              label: t('news.unavailable.action'),
              onPress: () => navigation.popTo('NewsFeed'),
            }}
          />
        ) : (
          <QueryPlaceholder
            query={query}
            skeleton={
              <>
                <Skeleton height={180} />
                <Skeleton width="70%" height={24} />
                <Skeleton />
                <Skeleton />
                <Skeleton width="45%" />
              </>
            }
          />
        )}
      </ScreenBody>
    </Screen>
  );
}
