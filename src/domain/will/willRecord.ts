import type { Schemas } from '../api/schemas';

export type ServerVersion = Schemas['StoredWill'];

/** `changeId` identifies the save or deletion, and is null before the first. `envelope` is null when there is no will. */
export type WillVersion = Pick<ServerVersion, 'changeId' | 'envelope'>;

/** What one device holds of one member's will. */
export interface WillRecord {
  local: WillVersion;
  /** The server's version that `local` is, or replaces once it is sent. Its envelope is the base of a merge. */
  base: ServerVersion;
  isUnsent: boolean;
  /** Changes that were sent with no response yet. The server may hold one of them. */
  sentChangeIds: string[];
  /** The last change of another device that entered `local`. An edit that began before it is stale. */
  receivedChangeId: string | null;
  /** The server's version while the member has to choose. Nothing is sent until then. */
  conflict: ServerVersion | null;
  /** The will has a recovery code that the member has not retyped yet. */
  isCodePending: boolean;
}

export const EMPTY_RECORD: WillRecord = {
  local: { changeId: null, envelope: null },
  base: { revision: 0, changeId: null, previousChangeIds: [], envelope: null },
  isUnsent: false,
  sentChangeIds: [],
  receivedChangeId: null,
  conflict: null,
  isCodePending: false,
};

export function applyLocalChange(
  record: WillRecord,
  local: WillVersion,
): WillRecord {
  const hasNewKey = local.envelope?.keyId !== record.local.envelope?.keyId;
  const isCodePending = !!local.envelope && (record.isCodePending || hasNewKey);
  return { ...record, local, isCodePending, isUnsent: true };
}

/** The server holds `version`, a change of this device. A later edit stays unsent, or in conflict. */
export function confirmChange(
  record: WillRecord,
  version: ServerVersion,
): WillRecord {
  const isUnsent = record.local.changeId !== version.changeId;
  return isUnsent && record.conflict
    ? { ...record, sentChangeIds: [], conflict: version }
    : { ...record, sentChangeIds: [], conflict: null, base: version, isUnsent };
}

export function acceptServerVersion(
  record: WillRecord,
  server: ServerVersion,
): WillRecord {
  const local = { changeId: server.changeId, envelope: server.envelope };
  const hadWill = record.local.envelope !== null;
  return {
    ...EMPTY_RECORD,
    local,
    base: server,
    receivedChangeId:
      hadWill || local.envelope ? local.changeId : record.receivedChangeId,
    // A device that had no will gets the code from the member, who therefore knows it.
    isCodePending: hadWill
      ? applyLocalChange(record, local).isCodePending
      : record.isCodePending,
  };
}

/** Makes `local` the change that replaces `server`. */
export function replaceServerVersion(
  record: WillRecord,
  server: ServerVersion,
  local: WillVersion,
): WillRecord {
  return { ...applyLocalChange(record, local), base: server, conflict: null };
}

/** Empties the form of a member who lost the code. The unreadable will becomes a conflict, so only a choice replaces it. */
export function setAsideUnreadableWill(record: WillRecord): WillRecord {
  const { conflict, base, local, receivedChangeId } = record;
  return {
    ...EMPTY_RECORD,
    receivedChangeId,
    conflict: conflict ?? { ...base, ...local },
  };
}

export type BackupStatus = 'backedUp' | 'unsent' | 'inConflict';

export function getBackupStatus({
  conflict,
  isUnsent,
}: WillRecord): BackupStatus {
  if (conflict) return 'inConflict';
  return isUnsent ? 'unsent' : 'backedUp';
}
