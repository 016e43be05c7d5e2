import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import {
  Chip,
  EmptyState,
  FilterChips,
  ListSkeleton,
  Screen,
  screenStyles,
  SearchHeader,
  Skeleton,
  VirtualList,
} from '../../components/ui';
import { useBookmarks } from '../../hooks/useBookmarks';
import { useGuide } from '../../hooks/useGuide';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useSearchIndex } from '../../hooks/useSearchIndex';
import { t } from '../../i18n';
import type { GuideItem } from '../../services/queries/guideQueries';
import { spacing } from '../../theme';
import { GuideListItem } from './GuideListItem';
import {
  createGuideSearch,
  filterGuideItems,
  getDailyReminder,
  GUIDE_TYPES,
  orderGuideItems,
  type GuideFilter,
} from './guideList';
import { TopicChip } from './TopicChip';

interface Selection extends Pick<GuideFilter, 'type' | 'topic'> {
  isBookmarkedOnly?: boolean;
}

export function GuideScreen(): ReactElement {
  const guide = useGuide();
  const bookmarks = useBookmarks('guide');
  const pullToRefresh = usePullToRefresh(guide.refetch);
  const [selection, setSelection] = useState<Selection>({});
  const [searchText, setSearchText] = useState('');
  const listRef = useRef<FlashListRef<GuideItem>>(null);
  const [openedAt] = useState(() => new Date());
  const { type, topic, isBookmarkedOnly = false } = selection;

  const allItems = useMemo(() => guide.data ?? [], [guide.data]);
  const getSearch = useSearchIndex(allItems, createGuideSearch);
  const dailyReminder = getDailyReminder(allItems, openedAt);
  const foundItems = searchText ? getSearch()(searchText) : allItems;
  const matches = filterGuideItems(foundItems, {
    type,
    topic,
    ids: isBookmarkedOnly
      ? new Set(bookmarks.map(({ targetId }) => targetId))
      : undefined,
  });
  const items = searchText ? matches : orderGuideItems(matches, dailyReminder);

  function select(changes: Selection): void {
    setSelection({ ...selection, ...changes });
    listRef.current?.scrollToTop();
  }

  function changeSearchText(text: string): void {
    setSearchText(text);
    listRef.current?.scrollToTop();
  }

  function renderEmptyState(): ReactElement {
    if (allItems.length === 0) {
      return (
        <EmptyState
          icon="compass-outline"
          title={t('guide.empty.title')}
          message={t('guide.empty.message')}
        />
      );
    }
    const hasNoBookmark = isBookmarkedOnly && !searchText;
    const textKey = hasNoBookmark ? 'guide.noBookmarks' : 'common.noResults';
    return (
      <EmptyState
        icon={hasNoBookmark ? 'bookmark-outline' : 'magnify'}
        title={t(`${textKey}.title`)}
        message={t(`${textKey}.message`)}
        action={{
          label: t('guide.showAll'),
          onPress() {
            setSelection({});
            setSearchText('');
          },
        }}
      />
    );
  }

  return (
    <Screen>
      <SearchHeader
        title={t('guide.title')}
        searchLabel={t('guide.search')}
        searchText={searchText}
        onSearchTextChange={changeSearchText}
      />
      <View style={[screenStyles.toolbar, styles.toolbar]}>
        <OfflineBanner query={guide} />
        <FilterChips
          label={t('guide.filter')}
          value={type}
          onChange={(value) => select({ type: value })}
          options={[
            { value: undefined, label: t('common.all') },
            ...GUIDE_TYPES.map((value) => ({
              value,
              label: t(`guide.filters.${value}`),
            })),
          ]}
        />
        <View style={styles.refinements}>
          <TopicChip
            items={allItems}
            value={topic}
            onChange={(value) => select({ topic: value })}
          />
          <Chip
            icon="bookmark-outline"
            label={t('guide.bookmarked')}
            isSelected={isBookmarkedOnly}
            onPress={() => select({ isBookmarkedOnly: !isBookmarkedOnly })}
          />
        </View>
      </View>
      <VirtualList
        ref={listRef}
        data={items}
        isSearchResult={searchText !== ''}
        keyExtractor={(item) => item.id}
        getItemType={(item) => item.type}
        renderItem={({ item, index }) => (
          <GuideListItem
            item={item}
            previousItem={items[index - 1]}
            nextItem={items[index + 1]}
            isDailyReminder={item === dailyReminder}
          />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListEmptyComponent={
          <QueryView
            query={guide}
            skeleton={
              <View style={screenStyles.stack}>
                <Skeleton height={170} />
                <ListSkeleton rowCount={4} coverSize={60} />
              </View>
            }
          >
            {renderEmptyState}
          </QueryView>
        }
        contentContainerStyle={screenStyles.listContent}
        {...pullToRefresh}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.xs },
  refinements: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginTop: -spacing.xs,
  },
});
