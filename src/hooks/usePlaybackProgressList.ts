import { useMemo } from 'react';
import { type ProgressTargetType } from '../domain/records/memberRecord';
import {
  toPlaybackProgress,
  type PlaybackProgress,
} from '../store/memberRecords/accessors';
import { useRecordCollection } from './useMemberRecords';

/** Most recently played first. Changes at every save during playback: a row uses `useTrackProgress`. */
export function usePlaybackProgressList(
  targetType: ProgressTargetType,
): PlaybackProgress[] {
  const collection = useRecordCollection('progress');
  return useMemo(
    () =>
      Object.values(collection)
        .flatMap((record) => toPlaybackProgress(record) ?? [])
        .filter((progress) => progress.targetType === targetType)
        .sort((first, second) => second.updatedAt - first.updatedAt),
    [collection, targetType],
  );
}
