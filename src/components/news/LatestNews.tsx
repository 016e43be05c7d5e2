import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useLatestNews } from '../../hooks/useNews';
import { t } from '../../i18n';
import { OfflineBanner } from '../OfflineBanner';
import { QueryView } from '../QueryView';
import { AppText, ListGroup, SectionHeader } from '../ui';
import { NewsRow } from './NewsRow';

const ITEM_COUNT = 5;

export function LatestNews(): ReactElement {
  const navigation = useNavigation();
  const query = useLatestNews();
  if (query.data?.length === 0) {
    return (
      <AppText variant="secondary" color="textSecondary" align="center">
        {t('news.empty.title')}
      </AppText>
    );
  }
  return (
    <>
      <SectionHeader
        title={t('news.title')}
        action={{
          label: t('common.seeAll'),
          onPress: () => navigation.navigate('NewsFeed'),
        }}
      />
      <OfflineBanner query={query} />
      <QueryView query={query} isCompact>
        {(items) => (
          <ListGroup>
            {items.slice(0, ITEM_COUNT).map((item) => (
              <NewsRow key={item.id} item={item} />
            ))}
          </ListGroup>
        )}
      </QueryView>
    </>
  );
}
