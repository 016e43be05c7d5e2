import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { getTargetKey } from '../../domain/records/memberRecord';
import { useBookmarks, type Bookmark } from '../../hooks/useBookmarks';

export function getBookmarkKey({ targetType, targetId }: Bookmark): string {
  return getTargetKey(targetType, targetId);
}

/** A removed bookmark stays listed until the screen is left, so that a second tap restores it. */
export function useListedBookmarks(): Bookmark[] {
  const bookmarks = useBookmarks();
  const isFocused = useIsFocused();
  const [listedBookmarks, setListedBookmarks] = useState(bookmarks);
  if (!isFocused && listedBookmarks !== bookmarks)
    setListedBookmarks(bookmarks);

  const listedKeys = new Set(listedBookmarks.map(getBookmarkKey));
  return [
    ...bookmarks.filter(
      (bookmark) => !listedKeys.has(getBookmarkKey(bookmark)),
    ),
    ...listedBookmarks,
  ];
}
