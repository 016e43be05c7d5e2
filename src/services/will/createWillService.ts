import uuid from 'react-native-uuid';
import {
  decryptValue,
  encryptValue,
  findCode,
  NONCE_BYTE_COUNT,
  type Envelope,
} from '../../domain/will/envelope';
import {
  normalizeRecoveryCode,
  RECOVERY_CODE_LENGTH,
} from '../../domain/will/recoveryCode';
import type { Will, WillWithStatus } from '../../domain/will/will';
import type { WillForm } from '../../domain/will/willForm';
import {
  acceptServerVersion,
  applyLocalChange,
  hideLocalVersion,
  rejectServerVersion,
  type WillRecord,
} from '../../domain/will/willRecord';
import {
  createWillStores,
  getWillRecord,
  setMemberValue,
  updateWillRecord,
  type WillAutosaveStore,
  type WillStore,
} from '../../store/willStores';
import { createWillSync } from '../../sync/createWillSync';
import type { CoreServices } from '../createCoreServices';
import type { PdfSharing } from '../createPdfSharing';
import type { SessionService } from '../session/createSessionService';
import { createKeyring, type Keyring } from './createKeyring';
import { createWillExport, type WillExport } from './createWillExport';

/** Above any valid form, and low enough for the storage's limit on one entry. */
const MAX_AUTOSAVE_LENGTH = 200_000;

export interface WillEdit {
  form: WillForm;
  /** The record's `receivedChangeId` when the edit began. */
  baseChangeId: string | null;
}

export type CodeError = 'codeLength' | 'codeWrong';

/** Each action applies to the current member, and resolves once its result is stored on the device. */
export interface WillService {
  store: WillStore;
  autosaveStore: WillAutosaveStore;
  keyring: Keyring;
  synchronize(): Promise<void>;
  save(will: WillWithStatus, baseChangeId: string | null): Promise<void>;
  remove(): Promise<void>;
  /** Null discards the stored edit. */
  autosave(edit: WillEdit | null): Promise<void>;
  enterCode(text: string): Promise<CodeError | null>;
  confirmCode(): Promise<void>;
  /** Gives up an unreadable will. The next save has a new code. */
  restart(): Promise<void>;
  resolveConflict(choice: 'local' | 'server'): Promise<void>;
  sharePdf: WillExport['sharePdf'];
}

export function createWillService(
  core: CoreServices,
  session: SessionService,
  pdfSharing: PdfSharing,
): WillService {
  const { store, autosaveStore } = createWillStores(core.storeContext);
  const keyring = createKeyring(core.adapters);
  const sync = createWillSync(core, session, { store, keyring });
  const willExport = createWillExport(pdfSharing);

  function encrypt(value: unknown, code: string): Envelope {
    const nonce = core.adapters.secureRandom.generateBytes(NONCE_BYTE_COUNT);
    return encryptValue(value, code, nonce);
  }

  async function getCurrentCode(userId: string): Promise<string> {
    const codes = await keyring.loadCodes(userId);
    const { envelope } = getWillRecord(store, userId).local;
    return findCode(envelope, codes) ?? keyring.getLatestCode(userId);
  }

  function commit(
    userId: string,
    update: (record: WillRecord) => WillRecord,
  ): Promise<void> {
    const stored = updateWillRecord(store, userId, update);
    void sync.run();
    return stored;
  }

  /** Takes the server's key when this device has it: the member's other devices use that one. */
  function keepLocalVersion(record: WillRecord, codes: string[]): WillRecord {
    const { local, conflict } = record;
    if (!conflict) return record;
    const serverCode = findCode(conflict.envelope, codes);
    const will = local.envelope && decryptValue<Will>(local.envelope, codes);
    const envelope =
      serverCode && will?.status === 'readable'
        ? encrypt(will.value, serverCode)
        : local.envelope;
    return rejectServerVersion(record, conflict, {
      changeId: uuid.v4(),
      envelope,
    });
  }

  /** An edit that this device cannot decrypt was never shown, so the member has not discarded it. */
  async function discardAutosave(userId: string): Promise<void> {
    const codes = await keyring.loadCodes(userId);
    const envelope = autosaveStore.getState().byUserId[userId];
    if (envelope && decryptValue(envelope, codes).status === 'readable') {
      await setMemberValue(autosaveStore, userId, undefined);
    }
  }

  function hasUnsentData(userId: string): boolean {
    const { isUnsent, conflict } = getWillRecord(store, userId);
    const hasAutosave = userId in autosaveStore.getState().byUserId;
    return isUnsent || conflict !== null || hasAutosave;
  }

  session.addMemberData({
    hasUnsentData,
    // After a sign-out, text that the server lacks stays, encrypted, until its member returns.
    async removeData(userId, reason) {
      keyring.unloadCodes(userId);
      if (reason === 'accountDeletion' || !hasUnsentData(userId)) {
        await setMemberValue(store, userId, undefined);
      }
      if (reason === 'accountDeletion') {
        await setMemberValue(autosaveStore, userId, undefined);
        await keyring.removeCodes(userId);
      }
      await willExport.removeFiles();
    },
  });

  return {
    store,
    autosaveStore,
    keyring,
    synchronize: sync.run,
    sharePdf: willExport.sharePdf,

    async save(will, baseChangeId) {
      const userId = session.getOwnerId();
      const code = await getCurrentCode(userId);
      const updatedAt = new Date().toISOString();
      const envelope = encrypt({ ...will, updatedAt }, code);
      await commit(userId, (record) =>
        applyLocalChange(
          record,
          { changeId: uuid.v4(), envelope },
          baseChangeId,
        ),
      );
    },

    async remove() {
      const deletion = { changeId: uuid.v4(), envelope: null };
      await commit(session.getOwnerId(), (record) =>
        applyLocalChange(record, deletion, record.receivedChangeId),
      );
      await willExport.removeFiles();
    },

    async autosave(edit) {
      const userId = session.getOwnerId();
      if (!edit) return discardAutosave(userId);
      if (JSON.stringify(edit).length > MAX_AUTOSAVE_LENGTH) return;
      const envelope = encrypt(edit, await getCurrentCode(userId));
      await setMemberValue(autosaveStore, userId, envelope);
    },

    async enterCode(text) {
      const userId = session.getOwnerId();
      const code = normalizeRecoveryCode(text);
      if (code.length !== RECOVERY_CODE_LENGTH) return 'codeLength';
      const { local, conflict } = getWillRecord(store, userId);
      const codes = await keyring.loadCodes(userId);
      const isExpected = [local.envelope, conflict?.envelope ?? null].some(
        (envelope) => findCode(envelope, [code]) && !findCode(envelope, codes),
      );
      if (!isExpected) return 'codeWrong';
      await keyring.addCode(userId, code);
      return null;
    },

    confirmCode: () =>
      updateWillRecord(store, session.getOwnerId(), (record) => ({
        ...record,
        isCodePending: false,
      })),

    async restart() {
      const userId = session.getOwnerId();
      await keyring.addNewCode(userId);
      await commit(userId, hideLocalVersion);
    },

    async resolveConflict(choice) {
      const userId = session.getOwnerId();
      const codes = await keyring.loadCodes(userId);
      await commit(userId, (record) =>
        choice === 'server' && record.conflict
          ? acceptServerVersion(record, record.conflict)
          : keepLocalVersion(record, codes),
      );
    },
  };
}
