import { useMemo } from 'react';
import {
  getTargetKey,
  type ProgressTargetType,
} from '../domain/records/memberRecord';
import {
  toPlaybackProgress,
  type PlaybackProgress,
} from '../store/memberRecords/accessors';
import { useRecord, useRecordCollection } from './useMemberRecords';

export function usePlaybackProgress(
  targetType: ProgressTargetType,
  targetId: string,
): PlaybackProgress | undefined {
  const record = useRecord('progress', getTargetKey(targetType, targetId));
  return useMemo(() => toPlaybackProgress(record), [record]);
}

/** Most recently played first. Changes at every save during playback: a row uses `usePlaybackProgress`. */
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
