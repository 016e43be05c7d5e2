import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { decryptValue } from '../../domain/will/envelope';
import type { WillStatus } from '../../domain/will/will';
import { toWillContent, type WillForm } from '../../domain/will/willForm';
import type { WillRecord } from '../../domain/will/willRecord';
import { useToday } from '../../hooks/usePrayerTimes';
import { useSaveErrorHandler } from '../../hooks/useSaveErrorHandler';
import { useServices } from '../../hooks/useServices';
import type {
  EditOrigin,
  WillEdit,
} from '../../services/will/createWillService';

const AUTOSAVE_DELAY_MS = 500;

export interface WillEditing {
  form: WillForm;
  isDirty: boolean;
  /** The form holds the unsaved edit of a process that ended, and has not changed since. */
  isRestored: boolean;
  updateForm: (changes: Partial<WillForm>) => void;
  /** The form must be valid for `status`. */
  save: (status: WillStatus) => Promise<void>;
  discard: () => void;
}

interface WillEditOptions {
  userId: string;
  codes: string[];
  savedForm: WillForm;
  record: WillRecord;
  onSaved: () => void;
}

/** The form follows the saved will until the first keystroke. From then on, a sync cannot change it. */
export function useWillEdit({
  userId,
  codes,
  savedForm,
  record,
  onSaved,
}: WillEditOptions): WillEditing {
  const { will } = useServices();
  const today = useToday();
  const handleSaveError = useSaveErrorHandler();
  const [restoredEdit] = useState(() => {
    const envelope = will.autosaveStore.getState().byUserId[userId];
    const stored = envelope && decryptValue<WillEdit>(envelope, codes);
    return stored?.status === 'readable' ? stored.value : null;
  });
  const [edit, setEdit] = useState(restoredEdit);
  const form = edit?.form ?? savedForm;
  const origin: EditOrigin = edit ?? {
    baseChangeId: record.receivedChangeId,
    baseEnvelope: record.base.envelope,
  };

  useEffect(() => {
    const storeEdit = () => void will.autosave(edit).catch(handleSaveError);
    if (!edit) return storeEdit();
    const timer = setTimeout(storeEdit, AUTOSAVE_DELAY_MS);
    // Timers stop in the background, where the system may end the process.
    const subscription = AppState.addEventListener('change', storeEdit);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [edit, will, handleSaveError]);

  return {
    form,
    isDirty: edit !== null,
    isRestored: edit !== null && edit === restoredEdit,
    updateForm(changes) {
      const nextForm = { ...form, ...changes };
      const isSaved = JSON.stringify(nextForm) === JSON.stringify(savedForm);
      setEdit(isSaved ? null : { ...origin, form: nextForm });
    },
    async save(status) {
      const date = status === 'locked' ? today : null;
      await will.save({ ...toWillContent(form), status, date }, origin);
      onSaved();
      // Text typed while the write was in progress remains an unsaved edit.
      setEdit((latestEdit) => (latestEdit === edit ? null : latestEdit));
    },
    discard() {
      setEdit(null);
      // The screen may unmount before the effect runs.
      will.autosave(null).catch(handleSaveError);
    },
  };
}
