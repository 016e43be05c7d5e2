import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { getTargetKey } from '../../domain/records/memberRecord';
import { useBookmarks, type Bookmark } from '../../hooks/useBookmarks';
import { useRecordCollection } from '../../hooks/useMemberRecords';
import { useRecordSyncOnFocus } from '../../hooks/useRecordSyncOnFocus';

export function getBookmarkKey({ targetType, targetId }: Bookmark): string {
  return getTargetKey(targetType, targetId);
}

/** Syncs when the screen opens. A bookmark that is removed meanwhile stays listed, so that a second tap restores it. */
export function useListedBookmarks(): Bookmark[] {
  useRecordSyncOnFocus();
  const bookmarks = useBookmarks();
  const records = useRecordCollection('bookmark');
  const isFocused = useIsFocused();
  const [listedBookmarks, setListedBookmarks] = useState(bookmarks);
  const [openedAt, setOpenedAt] = useState(Date.now);
  useFocusEffect(useCallback(() => setOpenedAt(Date.now()), []));

  const listedKeys = new Set(listedBookmarks.map(getBookmarkKey));
  const addedBookmarks = bookmarks.filter(
    (bookmark) => !listedKeys.has(getBookmarkKey(bookmark)),
  );
  if (!isFocused && listedBookmarks !== bookmarks)
    setListedBookmarks(bookmarks);
  else if (addedBookmarks.length > 0)
    setListedBookmarks([...addedBookmarks, ...listedBookmarks]);

  return listedBookmarks.filter((bookmark) => {
    const record = records[getBookmarkKey(bookmark)];
    return record && (record.value !== null || record.changedAt >= openedAt);
  });
}
