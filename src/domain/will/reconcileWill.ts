import type { Envelope } from './envelope';
import {
  listConflictingSections,
  mergeWills,
  type DivergedWills,
  type SectionChoices,
} from './mergeWills';
import type { Will } from './will';
import {
  acceptServerVersion,
  confirmChange,
  replaceServerVersion,
  type ServerVersion,
  type WillRecord,
  type WillVersion,
} from './willRecord';

/** Encryption with the codes that the device has. */
export interface WillCipher {
  /** Null when there is no will, or it cannot be read. */
  readWill: (envelope: Envelope | null) => Will | null;
  /** A new version that has the key of `keyEnvelope`, or null if the device lacks that key. */
  createVersion: (
    will: Will,
    keyEnvelope: Envelope | null,
  ) => WillVersion | null;
}

/** Null unless both sides are readable wills. */
export function readDivergedWills(
  record: WillRecord,
  { envelope }: ServerVersion,
  { readWill }: Pick<WillCipher, 'readWill'>,
): DivergedWills | null {
  const local = readWill(record.local.envelope);
  const server = readWill(envelope);
  // A will under another key was written from an empty form.
  const hasBase = record.base.envelope?.keyId === envelope?.keyId;
  return (
    local &&
    server && {
      local,
      server,
      base: hasBase ? readWill(record.base.envelope) : null,
    }
  );
}

/** Returns null while a section that both sides changed is not in `choices`. */
export function mergeSections(
  record: WillRecord,
  server: ServerVersion,
  cipher: WillCipher,
  choices: SectionChoices = {},
): WillRecord | null {
  const wills = readDivergedWills(record, server, cipher);
  if (
    !wills ||
    listConflictingSections(wills).some((section) => !choices[section])
  )
    return null;
  const merged = mergeWills(wills, choices, new Date().toISOString());
  if (merged === wills.server) return acceptServerVersion(record, server);
  const version = cipher.createVersion(merged, server.envelope);
  return (
    version && {
      ...replaceServerVersion(record, server, version),
      receivedChangeId: server.changeId,
    }
  );
}

/** True when the server went back to a version that `base` had replaced, or to none. */
function isAncestor({ changeId }: ServerVersion, base: ServerVersion): boolean {
  return changeId === null || base.previousChangeIds.includes(changeId);
}

/** False when the server lost `base` in a restore, and another device has written since. */
function isDescendant(server: ServerVersion, base: ServerVersion): boolean {
  const { revision, changeId, previousChangeIds } = server;
  if (
    !base.changeId ||
    [changeId, ...previousChangeIds].includes(base.changeId)
  )
    return true;
  // The list of previous changes does not reach as far back as `base`.
  return revision - base.revision > previousChangeIds.length;
}

/** True when taking `server` loses nothing that the member may still need. */
function canAccept(
  record: WillRecord,
  server: ServerVersion,
  { readWill }: WillCipher,
): boolean {
  const { local, isUnsent, conflict } = record;
  if (!local.envelope) {
    if (!server.envelope) return true;
    return !isUnsent && (!conflict || !!readWill(server.envelope));
  }
  if (isUnsent || conflict || !isDescendant(server, record.base)) return false;
  if (!server.envelope || !readWill(local.envelope)) return true;
  return (
    server.envelope.keyId === local.envelope.keyId &&
    !!readWill(server.envelope)
  );
}

/** The record once the device knows that the server holds `server`. */
export function reconcileWill(
  record: WillRecord,
  server: ServerVersion,
  cipher: WillCipher,
): WillRecord {
  const { local, base, conflict } = record;
  if (server.changeId === local.changeId) {
    const envelope = cipher.readWill(local.envelope)
      ? local.envelope
      : server.envelope;
    return { ...confirmChange(record, server), local: { ...local, envelope } };
  }
  if (record.sentChangeIds.some((changeId) => changeId === server.changeId)) {
    return confirmChange(record, server);
  }
  // The response was lost, and another device has since built on this change.
  if (
    record.isUnsent &&
    server.previousChangeIds.some((id) => id === local.changeId)
  ) {
    const confirmed = confirmChange(record, {
      ...base,
      ...local,
      revision: base.revision + 1,
    });
    return reconcileWill(confirmed, server, cipher);
  }
  if (!conflict && server.changeId === base.changeId)
    return { ...record, base: server };
  if (local.changeId && isAncestor(server, base))
    return replaceServerVersion(record, server, local);
  if (canAccept(record, server, cipher))
    return acceptServerVersion(record, server);
  // The deletion is of a will that this device never had.
  if (base.revision === 0 && !server.envelope)
    return replaceServerVersion(record, server, local);

  const diverged = isDescendant(server, base)
    ? record
    : { ...record, base: { ...base, envelope: null } };
  return (
    mergeSections(diverged, server, cipher) ?? { ...diverged, conflict: server }
  );
}
