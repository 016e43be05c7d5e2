import { decryptValue, type Envelope } from './envelope';

export interface WillVersion {
  /** Identifies the save or deletion. Null before the first one. */
  changeId: string | null;
  /** Null when there is no will. */
  envelope: Envelope | null;
}

export interface ServerVersion extends WillVersion {
  revision: number;
}

/** What one device holds of one member's will. */
export interface WillRecord {
  local: WillVersion;
  /** The server's revision that `local` is, or replaces once it is sent. */
  baseRevision: number;
  isUnsent: boolean;
  /** Changes that were sent with no reply yet. The server may hold one of them. */
  sentChangeIds: string[];
  /** The last change of another device that became `local`. An edit that began before it is stale. */
  receivedChangeId: string | null;
  /** The server's version while the member has to choose. Nothing is sent until then. */
  conflict: ServerVersion | null;
  /** The will has a recovery code that the member has not confirmed yet. */
  isCodePending: boolean;
}

export const EMPTY_RECORD: WillRecord = {
  local: { changeId: null, envelope: null },
  baseRevision: 0,
  isUnsent: false,
  sentChangeIds: [],
  receivedChangeId: null,
  conflict: null,
  isCodePending: false,
};

function replaceLocal(record: WillRecord, local: WillVersion): WillRecord {
  const hasNewKey = local.envelope?.keyId !== record.local.envelope?.keyId;
  const isCodePending = !!local.envelope && (record.isCodePending || hasNewKey);
  return { ...record, local, isCodePending };
}

/** `baseChangeId` is the record's `receivedChangeId` when the edit began. */
export function applyLocalChange(
  record: WillRecord,
  local: WillVersion,
  baseChangeId: string | null,
): WillRecord {
  const isStale = baseChangeId !== record.receivedChangeId;
  const receivedVersion = { ...record.local, revision: record.baseRevision };
  return {
    ...replaceLocal(record, local),
    isUnsent: true,
    conflict: record.conflict ?? (isStale ? receivedVersion : null),
  };
}

/** The server holds a change of this device. A later edit stays unsent. */
export function confirmChange(
  record: WillRecord,
  { changeId, revision }: Omit<ServerVersion, 'envelope'>,
): WillRecord {
  return {
    ...record,
    baseRevision: revision,
    isUnsent: record.local.changeId !== changeId,
    sentChangeIds: [],
    conflict: null,
  };
}

export function acceptServerVersion(
  record: WillRecord,
  { revision, ...local }: ServerVersion,
): WillRecord {
  const { isCodePending } = replaceLocal(record, local);
  const hadWill = record.local.envelope !== null;
  return {
    ...EMPTY_RECORD,
    local,
    baseRevision: revision,
    receivedChangeId:
      hadWill || local.envelope ? local.changeId : record.receivedChangeId,
    // A device that had no will gets the code from the member, who therefore knows it.
    isCodePending: isCodePending && hadWill,
  };
}

export function rejectServerVersion(
  record: WillRecord,
  { revision }: ServerVersion,
  local: WillVersion,
): WillRecord {
  return {
    ...replaceLocal(record, local),
    baseRevision: revision,
    isUnsent: true,
    conflict: null,
  };
}

/** Hides a will that cannot be read. Nothing is sent, so it stays on the server until the next save. */
export function hideLocalVersion(record: WillRecord): WillRecord {
  return {
    ...replaceLocal(record, { ...record.local, envelope: null }),
    isUnsent: false,
    conflict: null,
  };
}

function isReadable({ envelope }: WillVersion, codes: string[]): boolean {
  return !!envelope && decryptValue(envelope, codes).status === 'readable';
}

/** True when taking `server` loses nothing that the member may still need. */
function canAccept(
  record: WillRecord,
  server: ServerVersion,
  codes: string[],
): boolean {
  const { local } = record;
  if (!local.envelope && !server.envelope) return true;
  // A lower revision comes from a database that was restored from a backup.
  if (record.isUnsent || server.revision <= record.baseRevision) return false;
  if (!server.envelope || !isReadable(local, codes)) return true;
  const hasSameKey = server.envelope.keyId === local.envelope?.keyId;
  return hasSameKey && isReadable(server, codes);
}

export function mergeServerVersion(
  record: WillRecord,
  server: ServerVersion,
  codes: string[],
): WillRecord {
  const { local } = record;
  if (server.changeId === local.changeId) {
    const needsRepair = !!local.envelope && !isReadable(local, codes);
    const envelope = needsRepair ? server.envelope : local.envelope;
    return { ...confirmChange(record, server), local: { ...local, envelope } };
  }
  if (record.sentChangeIds.some((changeId) => changeId === server.changeId)) {
    return confirmChange(record, server);
  }
  if (canAccept(record, server, codes)) {
    return acceptServerVersion(record, server);
  }
  // The deletion is of a will that this device never had.
  if (record.baseRevision === 0 && !server.envelope) {
    return rejectServerVersion(record, server, local);
  }
  const isBase = record.isUnsent && server.revision === record.baseRevision;
  return isBase && !record.conflict ? record : { ...record, conflict: server };
}
