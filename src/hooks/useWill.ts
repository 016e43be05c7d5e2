import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import {
  decryptValue,
  type Decrypted,
  type Envelope,
} from '../domain/will/envelope';
import type { DivergedWills } from '../domain/will/mergeWills';
import { readDivergedWills } from '../domain/will/reconcileWill';
import type { Will } from '../domain/will/will';
import { EMPTY_RECORD, type WillRecord } from '../domain/will/willRecord';
import { createWillCipher } from '../services/will/createWillCipher';
import { useServices } from './useServices';

/** Null when that version has no will. */
export type DecryptedWill = Decrypted<Will> | null;

export interface WillState {
  record: WillRecord;
  /** False until the device has saved a will or heard from the server. */
  isKnown: boolean;
  local: DecryptedWill;
  server: DecryptedWill;
  /** Set during a conflict between two readable wills. */
  divergedWills: DivergedWills | null;
}

/** Reads the keychain and asks the server. `codes` stays undefined until there is something to show. */
export function useWillLoading(userId: string): {
  codes: string[] | undefined;
  hasFailed: boolean;
  retry: () => void;
} {
  const { will, reportError } = useServices();
  const codes = useStore(will.keyring.store, (state) => state[userId]);
  const isKnown = useStore(will.store, ({ byUserId }) => userId in byUserId);
  const [hasFailed, setHasFailed] = useState(false);
  const [hasTriedServer, setHasTriedServer] = useState(false);

  const load = useCallback(() => {
    will.keyring.loadCodes(userId).catch((error: unknown) => {
      reportError(error);
      setHasFailed(true);
    });
    void will.synchronize().then(() => setHasTriedServer(true));
  }, [will, userId, reportError]);
  useEffect(load, [load]);

  return {
    codes: isKnown || hasTriedServer ? codes : undefined,
    hasFailed,
    retry() {
      setHasFailed(false);
      load();
    },
  };
}

function useDecryptedWill(
  envelope: Envelope | null | undefined,
  codes: string[],
): DecryptedWill {
  return useMemo(
    () => (envelope ? decryptValue<Will>(envelope, codes) : null),
    [envelope, codes],
  );
}

export function useWill(userId: string, codes: string[]): WillState {
  const { will, adapters } = useServices();
  const record = useStore(will.store, ({ byUserId }) => byUserId[userId]);
  const divergedWills = useMemo(() => {
    const cipher = createWillCipher(adapters.secureRandom, codes);
    return record?.conflict
      ? readDivergedWills(record, record.conflict, cipher)
      : null;
  }, [record, codes, adapters]);
  return {
    record: record ?? EMPTY_RECORD,
    isKnown: record !== undefined,
    divergedWills,
    local: useDecryptedWill(record?.local.envelope, codes),
    server: useDecryptedWill(record?.conflict?.envelope, codes),
  };
}
