import { useEffect, useEffectEvent, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { getDrafts, setDrafts } from '../store/draftStore';
import { useServices } from './useServices';

/** Far above any valid form, and far below the storage's limit on one entry. */
const MAX_DRAFT_LENGTH = 50_000;

interface DraftFormOptions<Values extends FieldValues> {
  name: string;
  defaultValues: DefaultValues<Values>;
  /** False for values that are not worth keeping. */
  hasContent: (values: Values) => boolean;
}

export interface DraftForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** The form opened with what an earlier process had stored. */
  isRestored: boolean;
  /** Call it once the form is sent or abandoned. */
  discardDraft: () => void;
}

/** A form whose values are stored at each change, for the user who opened it. */
export function useDraftForm<Values extends FieldValues>({
  name,
  defaultValues,
  hasContent,
}: DraftFormOptions<Values>): DraftForm<Values> {
  const { draftStore, session } = useServices();
  const [ownerId] = useState(session.getOwnerId);
  const [draft] = useState(
    () =>
      getDrafts(draftStore, ownerId)[name] as DefaultValues<Values> | undefined,
  );
  const form = useForm<Values>({ defaultValues: draft ?? defaultValues });

  function setDraft(values: Values | undefined): void {
    setDrafts(draftStore, ownerId, {
      ...getDrafts(draftStore, ownerId),
      [name]: values,
    });
  }

  const storeValues = useEffectEvent((values: Values) => {
    if (JSON.stringify(values).length > MAX_DRAFT_LENGTH) return;
    setDraft(hasContent(values) ? { ...values } : undefined);
  });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ type, values }) => {
          if (type === 'change') storeValues(values);
        },
      }),
    [form],
  );

  return {
    form,
    isRestored: draft !== undefined,
    discardDraft: () => setDraft(undefined),
  };
}
