import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { NewsRow } from '../../components/news/NewsRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PagedListFooter } from '../../components/PagedListFooter';
import { QueryView } from '../../components/QueryView';
import {
  EmptyState,
  FilterChips,
  ListGroupItem,
  Screen,
  ScreenHeader,
  screenStyles,
  VirtualList,
} from '../../components/ui';
import type { NewsCategory } from '../../domain/news/newsCategories';
import { useNewsFeed } from '../../hooks/useNews';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { t } from '../../i18n';
import { FeaturedNewsCard } from './FeaturedNewsCard';

export function NewsFeedScreen(): ReactElement {
  const [category, setCategory] = useState<NewsCategory>();
  const feed = useNewsFeed(category);
  const pullToRefresh = usePullToRefresh(feed.refetch);
  const items = feed.data ?? [];

  const emptyState = (
    <EmptyState
      icon="newspaper-variant-outline"
      title={t('news.empty.title')}
      message={t('news.empty.message')}
      action={
        category && {
          label: t('news.empty.showAll'),
          onPress: () => setCategory(undefined),
        }
      }
    />
  );

  return (
    <Screen>
      <ScreenHeader title={t('news.title')} />
      <View style={screenStyles.toolbar}>
        <OfflineBanner query={feed} />
        {(category !== undefined || feed.categories.length > 1) && (
          <FilterChips
            label={t('news.filter')}
            value={category}
            onChange={setCategory}
            options={[
              { value: undefined, label: t('common.all') },
              ...feed.categories.map((value) => ({
                value,
                label: t(`news.categories.${value}`),
              })),
            ]}
          />
        )}
      </View>
      <VirtualList
        scrollResetKey={category}
        getItemType={(_item, index) => (index === 0 ? 'featured' : 'row')}
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) =>
          index === 0 ? (
            <FeaturedNewsCard item={item} />
          ) : (
            <ListGroupItem
              isFirst={index === 1}
              isLast={index === items.length - 1}
            >
              <NewsRow item={item} />
            </ListGroupItem>
          )
        }
        onEndReached={feed.loadMore}
        ListEmptyComponent={
          <QueryView query={feed}>{() => emptyState}</QueryView>
        }
        ListFooterComponent={
          <PagedListFooter list={feed} offlineMessage={t('news.olderOnline')} />
        }
        {...pullToRefresh}
      />
    </Screen>
  );
}
