import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, type ReactElement } from 'react';
import { useRecordContext } from 'react-admin';
import { useFormContext, type FieldValues } from 'react-hook-form';
import { getChangedFields } from '../api/changedFields';
import { LeaveConfirmation } from './LeaveConfirmation';

const INTERACTION_EVENTS = ['pointerdown', 'keydown', 'input', 'change'];

/**
 * Compares the form with its values just before the user's first interaction. react-admin's own guard
 * takes a prefilled field or an `ArrayInput` for a change, and a failed save for a success.
 */
export function UnsavedChangesGuard(): ReactElement {
  const { getValues } = useFormContext();
  const serializedRecord = JSON.stringify(useRecordContext());
  const queryClient = useQueryClient();
  const initialValuesRef = useRef<FieldValues>(null);

  // The form is reset whenever its record changes.
  useEffect(() => {
    initialValuesRef.current = null;
    const listeners = new AbortController();
    function storeInitialValues(): void {
      initialValuesRef.current = structuredClone(getValues());
      listeners.abort();
    }
    for (const type of INTERACTION_EVENTS) {
      document.addEventListener(type, storeInitialValues, {
        capture: true,
        signal: listeners.signal,
      });
    }
    return () => listeners.abort();
  }, [serializedRecord, getValues]);

  function hasUnsavedWork(): boolean {
    // A save or a deletion that succeeds leaves the page before its mutation has settled.
    if (!initialValuesRef.current || queryClient.isMutating() > 0) return false;
    return (
      Object.keys(getChangedFields(initialValuesRef.current, getValues()))
        .length > 0
    );
  }

  return <LeaveConfirmation hasUnsavedWork={hasUnsavedWork} />;
}
