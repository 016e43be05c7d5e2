import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import {
  EmptyState,
  ListSkeleton,
  Screen,
  screenStyles,
  SearchHeader,
  Skeleton,
  VirtualList,
} from '../../components/ui';
import { getGuideItemFields } from '../../domain/search/searchFields';
import { getDailyReminder } from '../../domain/guide/dailyReminder';
import { useBookmarks } from '../../hooks/useBookmarks';
import { useGuide } from '../../hooks/useGuide';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useSearch } from '../../hooks/useSearch';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { FirstStepsCard } from './FirstStepsCard';
import { GuideFilters, type GuideSelection } from './GuideFilters';
import { GuideListItem } from './GuideListItem';
import { filterGuideItems, orderGuideItems } from './guideList';

export function GuideScreen(): ReactElement {
  const guide = useGuide();
  const bookmarks = useBookmarks('guide');
  const pullToRefresh = usePullToRefresh(guide.refetch);
  const [selection, setSelection] = useState<GuideSelection>({});
  const [searchText, setSearchText] = useState('');
  const [openedAt] = useState(() => new Date());
  const { type, topic, isBookmarkedOnly = false } = selection;
  const isFiltered = Boolean(searchText || type || topic || isBookmarkedOnly);

  const allItems = guide.data ?? [];
  const dailyReminder = getDailyReminder(allItems, openedAt);
  const foundItems = useSearch(guide.data, getGuideItemFields, searchText);
  const matches = filterGuideItems(foundItems, {
    type,
    topic,
    ids: isBookmarkedOnly
      ? new Set(bookmarks.map(({ targetId }) => targetId))
      : undefined,
  });
  const items = searchText ? matches : orderGuideItems(matches, dailyReminder);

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
        onSearchTextChange={setSearchText}
      />
      <View style={[screenStyles.toolbar, styles.toolbar]}>
        <OfflineBanner query={guide} />
        <GuideFilters
          items={allItems}
          hasBookmarks={bookmarks.length > 0}
          selection={selection}
          onChange={setSelection}
        />
      </View>
      <VirtualList
        data={items}
        scrollResetKey={JSON.stringify([searchText, selection])}
        keyExtractor={({ id }) => id}
        getItemType={(item) => item.type}
        renderItem={({ item, index }) => (
          <GuideListItem
            item={item}
            previousItem={items[index - 1]}
            nextItem={items[index + 1]}
            isDailyReminder={item === dailyReminder}
          />
        )}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={isFiltered ? null : FirstStepsCard}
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
        {...pullToRefresh}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.xs },
});
