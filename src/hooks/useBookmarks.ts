import { useMemo } from 'react';
import {
  getTargetKey,
  type BookmarkTarget,
  type BookmarkTargetType,
} from '../domain/records/memberRecord';
import { setBookmarked } from '../store/memberRecords/accessors';
import { useRecord, useRecordCollection } from './useMemberRecords';
import { useServices } from './useServices';

export interface Bookmark extends BookmarkTarget {
  /** Milliseconds since the epoch. */
  createdAt: number;
}

/** The bookmarks of `targetType`, or all of them, newest first. */
export function useBookmarks(targetType?: BookmarkTargetType): Bookmark[] {
  const collection = useRecordCollection('bookmark');
  return useMemo(
    () =>
      Object.values(collection)
        .flatMap(({ value, changedAt }) =>
          value ? [{ ...value, createdAt: changedAt }] : [],
        )
        .filter((bookmark) => !targetType || bookmark.targetType === targetType)
        .sort((first, second) => second.createdAt - first.createdAt),
    [collection, targetType],
  );
}

export function useBookmark(
  targetType: BookmarkTargetType,
  targetId: string,
): { isBookmarked: boolean; toggleBookmark: () => void } {
  const { memberRecords } = useServices();
  const record = useRecord('bookmark', getTargetKey(targetType, targetId));
  const isBookmarked = Boolean(record?.value);
  return {
    isBookmarked,
    toggleBookmark: () =>
      setBookmarked(memberRecords, { targetType, targetId }, !isBookmarked),
  };
}
