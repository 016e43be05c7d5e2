import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand';
import {
  encodeRecoveryCode,
  RECOVERY_CODE_LENGTH,
} from '../../domain/will/recoveryCode';
import type { PlatformAdapters } from '../../platform/PlatformAdapters';

/**
 * Each member's recovery codes in the keychain, oldest first. A code is never replaced, since a
 * version on the server or on this device may still need it.
 */
export interface Keyring {
  /** The codes that were read, by user id. In memory only. */
  store: StoreApi<Record<string, string[] | undefined>>;
  loadCodes(userId: string): Promise<string[]>;
  addCode(userId: string, code: string): Promise<void>;
  addNewCode(userId: string): Promise<void>;
  /** Generates the first code if there is none. */
  getLatestCode(userId: string): Promise<string>;
  unloadCodes(userId: string): void;
  removeCodes(userId: string): Promise<void>;
}

function getKeychainKey(userId: string): string {
  return `willCodes:${userId}`;
}

export function createKeyring({
  secureStorage,
  secureRandom,
}: PlatformAdapters): Keyring {
  const store: Keyring['store'] = createStore(() => ({}));
  // Two concurrent read-modify-writes would drop a code.
  const runInOrder = pLimit(1);

  async function readCodes(userId: string): Promise<string[]> {
    const loadedCodes = store.getState()[userId];
    if (loadedCodes) return loadedCodes;
    const entry = await secureStorage.getItem(getKeychainKey(userId));
    const codes = entry?.split(' ') ?? [];
    store.setState({ [userId]: codes });
    return codes;
  }

  async function appendCode(userId: string, code: string): Promise<void> {
    const others = (await readCodes(userId)).filter((other) => other !== code);
    const codes = [...others, code];
    await secureStorage.setItem(getKeychainKey(userId), codes.join(' '));
    store.setState({ [userId]: codes });
  }

  function generateCode(): string {
    return encodeRecoveryCode(secureRandom.generateBytes(RECOVERY_CODE_LENGTH));
  }

  function unloadCodes(userId: string): void {
    store.setState({ [userId]: undefined });
  }

  return {
    store,
    loadCodes: (userId) => runInOrder(() => readCodes(userId)),
    addCode: (userId, code) => runInOrder(() => appendCode(userId, code)),
    addNewCode: (userId) =>
      runInOrder(() => appendCode(userId, generateCode())),
    getLatestCode: (userId) =>
      runInOrder(async () => {
        const latestCode = (await readCodes(userId)).at(-1);
        if (latestCode) return latestCode;
        const code = generateCode();
        await appendCode(userId, code);
        return code;
      }),
    unloadCodes,
    removeCodes: (userId) =>
      runInOrder(async () => {
        await secureStorage.removeItem(getKeychainKey(userId));
        unloadCodes(userId);
      }),
  };
}
