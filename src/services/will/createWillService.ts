import uuid from 'react-native-uuid';
import {
  decryptValue,
  findCode,
  type Envelope,
} from '../../domain/will/envelope';
import type { SectionChoices, Side } from '../../domain/will/mergeWills';
import {
  mergeSections,
  reconcileWill,
  type WillCipher,
} from '../../domain/will/reconcileWill';
import {
  normalizeRecoveryCode,
  RECOVERY_CODE_LENGTH,
} from '../../domain/will/recoveryCode';
import type { WillWithStatus } from '../../domain/will/will';
import type { WillForm } from '../../domain/will/willForm';
import {
  acceptServerVersion,
  applyLocalChange,
  getBackupStatus,
  replaceServerVersion,
  setAsideUnreadableWill,
  type BackupStatus,
  type WillRecord,
} from '../../domain/will/willRecord';
import { t } from '../../i18n';
import {
  createWillAutosaveStore,
  createWillStore,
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
import { createWillCipher, encryptWithNewNonce } from './createWillCipher';
import { renderWillHtml } from './renderWillHtml';
import { setUpWillMemberData } from './setUpWillMemberData';

/** Above any valid form, and low enough for the storage's limit on one entry. */
const MAX_AUTOSAVE_LENGTH = 200_000;

/** What the record held when an edit began. */
export interface EditOrigin {
  /** Its `receivedChangeId`. */
  baseChangeId: string | null;
  /** The envelope of its `base`. An autosave of version 1.0 has none. */
  baseEnvelope?: Envelope | null;
}

export interface WillEdit extends EditOrigin {
  form: WillForm;
}

export type CodeError = 'codeLength' | 'codeWrong';

/** Each action applies to the current member, and resolves once its result is stored on the device. */
export interface WillService {
  store: WillStore;
  autosaveStore: WillAutosaveStore;
  keyring: Keyring;
  synchronize(): Promise<void>;
  save(will: WillWithStatus, origin: EditOrigin): Promise<void>;
  /** Deletes the will and a version in conflict with it. Resolves after one attempt to send the deletion. */
  remove(): Promise<BackupStatus>;
  /** Null discards the stored edit. */
  autosave(edit: WillEdit | null): Promise<void>;
  enterCode(text: string): Promise<CodeError | null>;
  confirmCode(): Promise<void>;
  /** Sets an unreadable will aside. The next save has a new code. */
  restart(): Promise<void>;
  /** Keeps one side whole. */
  resolveConflict(side: Side): Promise<void>;
  resolveSections(choices: SectionChoices): Promise<void>;
  /** Shares nothing if a locked will turns out to have changed on another device. */
  sharePdf(will: WillWithStatus): Promise<'shared' | 'outdated'>;
}

/** Takes the server's key when this device has it: the member's other devices use that one. */
function keepLocalVersion(record: WillRecord, cipher: WillCipher): WillRecord {
  const { local, conflict } = record;
  if (!conflict) return record;
  const will = cipher.readWill(local.envelope);
  const version = will && cipher.createVersion(will, conflict.envelope);
  return replaceServerVersion(
    record,
    conflict,
    version ?? { ...local, changeId: uuid.v4() },
  );
}

/** Merges an edit with the version that another device wrote while the form was open. */
function reconcileStaleEdit(
  record: WillRecord,
  origin: EditOrigin,
  cipher: WillCipher,
): WillRecord {
  const conflict = record.conflict ?? record.base;
  const base = { ...record.base, envelope: origin.baseEnvelope ?? null };
  const diverged = { ...record, base, conflict };
  return mergeSections(diverged, conflict, cipher) ?? diverged;
}

export function createWillService(
  core: CoreServices,
  session: SessionService,
  pdfSharing: PdfSharing,
): WillService {
  const { secureRandom } = core.adapters;
  const store = createWillStore(core.storeContext);
  const autosaveStore = createWillAutosaveStore(core.storeContext);
  const keyring = createKeyring(core.adapters);
  const sync = createWillSync(core, session, { store, keyring });
  setUpWillMemberData(session, { store, autosaveStore, keyring, pdfSharing });

  async function encrypt(userId: string, value: unknown): Promise<Envelope> {
    const codes = await keyring.loadCodes(userId);
    const { envelope } = getWillRecord(store, userId).local;
    const code =
      findCode(envelope, codes) ?? (await keyring.getLatestCode(userId));
    return encryptWithNewNonce(secureRandom, value, code);
  }

  async function commit(
    userId: string,
    update: (record: WillRecord, cipher: WillCipher) => WillRecord,
  ): Promise<void> {
    const cipher = createWillCipher(
      secureRandom,
      await keyring.loadCodes(userId),
    );
    const stored = updateWillRecord(store, userId, (record) =>
      update(record, cipher),
    );
    void sync.run();
    await stored;
  }

  /** An edit that this device cannot decrypt was never shown, so the member has not discarded it. */
  async function discardAutosave(userId: string): Promise<void> {
    const codes = await keyring.loadCodes(userId);
    const envelope = autosaveStore.getState().byUserId[userId];
    if (envelope && decryptValue(envelope, codes).status === 'readable') {
      await setMemberValue(autosaveStore, userId, undefined);
    }
  }

  function printWill(will: WillWithStatus): Promise<void> {
    return pdfSharing.sharePdf({
      html: renderWillHtml(will),
      fileName: t('will.pdf.fileName'),
      title: t('will.title'),
    });
  }

  return {
    store,
    autosaveStore,
    keyring,
    synchronize: sync.run,

    async save(will, origin) {
      const userId = session.getOwnerId();
      const updatedAt = new Date().toISOString();
      const envelope = await encrypt(userId, { ...will, updatedAt });
      await commit(userId, (record, cipher) => {
        const saved = applyLocalChange(record, {
          changeId: uuid.v4(),
          envelope,
        });
        const isStale = origin.baseChangeId !== record.receivedChangeId;
        return isStale ? reconcileStaleEdit(saved, origin, cipher) : saved;
      });
    },

    async remove() {
      const userId = session.getOwnerId();
      const deletion = { changeId: uuid.v4(), envelope: null };
      await commit(userId, (record) =>
        replaceServerVersion(record, record.conflict ?? record.base, deletion),
      );
      await Promise.all([pdfSharing.removeFiles(), sync.run()]);
      return getBackupStatus(getWillRecord(store, userId));
    },

    async autosave(edit) {
      const userId = session.getOwnerId();
      if (!edit) return discardAutosave(userId);
      if (JSON.stringify(edit.form).length > MAX_AUTOSAVE_LENGTH) return;
      await setMemberValue(autosaveStore, userId, await encrypt(userId, edit));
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
      await commit(userId, (record, cipher) => {
        const isLocalCode = !!findCode(record.local.envelope, [code]);
        const opened = {
          ...record,
          isCodePending: record.isCodePending && !isLocalCode,
        };
        return opened.conflict
          ? reconcileWill(opened, opened.conflict, cipher)
          : opened;
      });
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
      await commit(userId, setAsideUnreadableWill);
    },

    resolveConflict: (side) =>
      commit(session.getOwnerId(), (record, cipher) =>
        side === 'server' && record.conflict
          ? acceptServerVersion(record, record.conflict)
          : keepLocalVersion(record, cipher),
      ),

    resolveSections: (choices) =>
      commit(
        session.getOwnerId(),
        (record, cipher) =>
          (record.conflict &&
            mergeSections(record, record.conflict, cipher, choices)) ??
          record,
      ),

    async sharePdf(will) {
      const userId = session.getOwnerId();
      const shown = getWillRecord(store, userId);
      if (will.status === 'locked') await sync.run();
      const { local, conflict } = getWillRecord(store, userId);
      if (
        local.changeId !== shown.local.changeId ||
        (conflict && !shown.conflict)
      )
        return 'outdated';
      // While another version exists, this one is not final.
      await printWill(conflict ? { ...will, status: 'draft' } : will);
      return 'shared';
    },
  };
}
