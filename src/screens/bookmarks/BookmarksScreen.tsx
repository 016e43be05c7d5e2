import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  EmptyState,
  FilterChips,
  ListGroupItem,
  Screen,
  ScreenHeader,
  screenStyles,
  VirtualList,
} from '../../components/ui';
import { parseVerseId } from '../../domain/quran/verseId';
import type { BookmarkTargetType } from '../../domain/records/memberRecord';
import type { Bookmark } from '../../hooks/useBookmarks';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { BookmarkRow } from './BookmarkRow';
import { useDescribeBookmark } from './useDescribeBookmark';
import { getBookmarkKey, useListedBookmarks } from './useListedBookmarks';
import { VerseBookmarkRow } from './VerseBookmarkRow';

const TARGET_TYPES = ['verse', 'invocation', 'guide', 'lesson'] as const;

export function BookmarksScreen({
  navigation,
}: ScreenProps<'Bookmarks'>): ReactElement {
  const allBookmarks = useListedBookmarks();
  const describeBookmark = useDescribeBookmark();
  const [selectedType, setSelectedType] = useState<BookmarkTargetType>();
  const presentTypes = TARGET_TYPES.filter((type) =>
    allBookmarks.some(({ targetType }) => targetType === type),
  );
  const filterType = presentTypes.find((type) => type === selectedType);
  const bookmarks = allBookmarks.filter(
    ({ targetType }) => !filterType || targetType === filterType,
  );

  function renderRow(bookmark: Bookmark): ReactElement {
    const position =
      bookmark.targetType === 'verse' && parseVerseId(bookmark.targetId);
    return position ? (
      <VerseBookmarkRow {...position} />
    ) : (
      <BookmarkRow target={bookmark} {...describeBookmark(bookmark)} />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('bookmarks.title')} />
      {presentTypes.length > 1 && (
        <View style={screenStyles.toolbar}>
          <FilterChips
            label={t('bookmarks.filter')}
            value={filterType}
            onChange={setSelectedType}
            options={[undefined, ...presentTypes].map((value) => ({
              value,
              label: t(value ? `bookmarks.filters.${value}` : 'common.all'),
            }))}
          />
        </View>
      )}
      <VirtualList
        scrollResetKey={filterType}
        data={bookmarks}
        keyExtractor={getBookmarkKey}
        renderItem={({ item, index }) => (
          <ListGroupItem
            isFirst={index === 0}
            isLast={index === bookmarks.length - 1}
          >
            {renderRow(item)}
          </ListGroupItem>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="bookmark-outline"
            title={t('bookmarks.empty.title')}
            message={t('bookmarks.empty.message')}
            action={{
              label: t('bookmarks.empty.action'),
              onPress: () => navigation.navigate('Quran'),
            }}
          />
        }
      />
    </Screen>
  );
}
