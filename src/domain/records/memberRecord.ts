import type { Schemas } from '../api/schemas';

export type RecordValues = {
  [Change in Schemas['MemberRecord'] as Change['kind']]: NonNullable<
    Change['value']
  >;
};

export type RecordKind = keyof RecordValues;

/** A verse's `targetId` is its reference, such as `2:255`. */
export type BookmarkTarget = RecordValues['bookmark'];
export type BookmarkTargetType = BookmarkTarget['targetType'];
export type PlaybackPosition = RecordValues['progress'];
export type ProgressTargetType = PlaybackPosition['targetType'];
export type QuizResult = RecordValues['attempt'];

export interface RecordChange<Kind extends RecordKind = RecordKind> {
  kind: Kind;
  /** Unique within `kind`. */
  key: string;
  /** `null` is a tombstone, which stops an older copy from restoring the record. */
  value: RecordValues[Kind] | null;
  /** Milliseconds since the epoch. */
  changedAt: number;
}

export interface MemberRecord<
  Kind extends RecordKind = RecordKind,
> extends RecordChange<Kind> {
  /** A user id, or `VISITOR_ID`. */
  ownerId: string;
  /** True once the server has received this change. */
  isSynced: boolean;
}

export const VISITOR_ID = 'visitor';

export function getTargetKey(targetType: string, targetId: string): string {
  return `${targetType}:${targetId}`;
}

/** A new change is later than the one it replaces, even when the device clock is behind. */
export function getNextChangeTime(
  previous: RecordChange | undefined,
  now: number,
): number {
  return Math.max(now, (previous?.changedAt ?? 0) + 1);
}

export function isLaterChange(
  change: RecordChange,
  current: RecordChange | undefined,
): boolean {
  return !current || change.changedAt > current.changedAt;
}

/** The server's copy replaces the local one, except an unsynced change that is at least as recent. */
export function shouldApplyRemoteChange(
  remote: RecordChange,
  local: MemberRecord | undefined,
): boolean {
  return local?.isSynced === true || isLaterChange(remote, local);
}
