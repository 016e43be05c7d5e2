import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useLatestNews } from '../../hooks/useNews';
import { t } from '../../i18n';
import { OfflineBanner } from '../OfflineBanner';
import { QueryView } from '../QueryView';
import { EmptyState, ListGroup, SectionHeader } from '../ui';
import { NewsRow } from './NewsRow';

const ITEM_COUNT = 5;

export function LatestNews(): ReactElement {
  const navigation = useNavigation();
  const query = useLatestNews();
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
        {(items) =>
          items.length === 0 ? (
            <EmptyState
              isCompact
              icon="newspaper-variant-outline"
              title={t('news.empty.title')}
              message={t('news.empty.message')}
            />
          ) : (
            <ListGroup>
              {items.slice(0, ITEM_COUNT).map((item) => (
                <NewsRow key={item.id} item={item} />
              ))}
            </ListGroup>
          )
        }
      </QueryView>
    </>
  );
}
