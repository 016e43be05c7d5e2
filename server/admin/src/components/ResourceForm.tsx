import { Box } from '@mui/material';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import {
  DeleteButton,
  SaveButton,
  SimpleForm,
  Toolbar,
  useRecordContext,
  useRecordFromLocation,
  type DeleteButtonProps,
  type SimpleFormProps,
} from 'react-admin';
import { useFormContext } from 'react-hook-form';
import { getChangedFields } from '../api/changedFields';
import { LeaveConfirmation } from './LeaveConfirmation';
import { VersionConflictAlert } from './VersionConflictAlert';

export const FORM_PAGE_STYLE = { maxWidth: 1040 };

/** react-admin's own guard takes a prefilled field for a change, and a failed save for a success. */
function UnsavedChangesGuard(): ReactElement {
  const { getValues, formState } = useFormContext();
  const prefilledValues = useRecordFromLocation();
  const queryClient = useQueryClient();

  function hasUnsavedWork(): boolean {
    // A save or a deletion that succeeds leaves the page before its mutation has settled.
    if (queryClient.isMutating() > 0) return false;
    const initialValues = { ...formState.defaultValues, ...prefilledValues };
    return Object.keys(getChangedFields(initialValues, getValues())).length > 0;
  }

  return <LeaveConfirmation hasUnsavedWork={hasUnsavedWork} />;
}

interface ResourceFormProps extends SimpleFormProps {
  /** Extra buttons beside the save button. */
  actions?: ReactNode;
  /** `false` hides the delete button. */
  deleteButton?: DeleteButtonProps | false;
}

/** A form that confirms before it deletes a record or discards typed text. */
export function ResourceForm({
  actions,
  deleteButton,
  children,
  ...props
}: ResourceFormProps): ReactElement {
  const isSaved = useRecordContext()?.id !== undefined;
  return (
    <SimpleForm
      noValidate
      sx={{ p: { xs: 2, sm: 3 } }}
      toolbar={
        <Toolbar sx={{ gap: 1.5 }}>
          <SaveButton />
          {actions}
          <Box sx={{ flex: 1 }} />
          {isSaved && deleteButton !== false && (
            <DeleteButton
              mutationMode="pessimistic"
              confirmTitle={'Supprimer cet élément\u00a0?'}
              confirmContent="Cette action est définitive."
              confirmColor="warning"
              {...deleteButton}
            />
          )}
        </Toolbar>
      }
      {...props}
    >
      {children}
      <VersionConflictAlert />
      <UnsavedChangesGuard />
    </SimpleForm>
  );
}
