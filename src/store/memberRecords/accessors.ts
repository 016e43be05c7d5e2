import uuid from 'react-native-uuid';
import {
  getTargetKey,
  type BookmarkTarget,
  type MemberRecord,
  type PlaybackPosition,
  type ProgressTargetType,
  type QuizResult,
} from '../../domain/records/memberRecord';
import type { MemberRecords } from './createMemberRecords';

export interface PlaybackProgress extends PlaybackPosition {
  /** Milliseconds since the epoch. */
  updatedAt: number;
}

export function setBookmarked(
  records: MemberRecords,
  { targetType, targetId }: BookmarkTarget,
  isBookmarked: boolean,
): void {
  records.writeRecord(
    'bookmark',
    getTargetKey(targetType, targetId),
    isBookmarked ? { targetType, targetId } : null,
  );
}

export function toPlaybackProgress(
  record: MemberRecord<'progress'> | undefined,
): PlaybackProgress | undefined {
  return record?.value
    ? { ...record.value, updatedAt: record.changedAt }
    : undefined;
}

export function getPlaybackProgress(
  records: MemberRecords,
  targetType: ProgressTargetType,
  targetId: string,
): PlaybackProgress | undefined {
  return toPlaybackProgress(
    records.getCollection('progress')[getTargetKey(targetType, targetId)],
  );
}

/** A player reports NaN, Infinity or a negative number until it has read the media's metadata. */
function sanitizeSeconds(seconds: number): number {
  return Number.isFinite(seconds) ? Math.max(0, seconds) : 0;
}

export function savePlaybackProgress(
  records: MemberRecords,
  position: PlaybackPosition,
): void {
  const { targetType, targetId, isFinished } = position;
  records.writeRecord('progress', getTargetKey(targetType, targetId), {
    targetType,
    targetId,
    positionSec: sanitizeSeconds(position.positionSec),
    durationSec: sanitizeSeconds(position.durationSec),
    isFinished,
  });
}

export function saveQuizAttempt(
  records: MemberRecords,
  { theme, score }: Pick<QuizResult, 'theme' | 'score'>,
): void {
  records.writeRecord('attempt', uuid.v4(), {
    theme,
    score,
    takenAt: new Date().toISOString(),
  });
}

/** A topic is enabled until the user turns it off. */
export function isTopicEnabled(records: MemberRecords, topic: string): boolean {
  return records.getCollection('preference')[topic]?.value?.isEnabled ?? true;
}

export function setTopicEnabled(
  records: MemberRecords,
  topic: string,
  isEnabled: boolean,
): void {
  records.writeRecord('preference', topic, { isEnabled });
}
