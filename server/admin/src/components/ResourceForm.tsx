import { Box } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import {
  DeleteButton,
  SaveButton,
  SimpleForm,
  Toolbar,
  useRecordContext,
  type DeleteButtonProps,
  type SimpleFormProps,
} from 'react-admin';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';
import { VersionConflictAlert } from './VersionConflictAlert';

export const FORM_PAGE_STYLE = { maxWidth: 1040 };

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
        <Toolbar sx={{ columnGap: 1.5, flexWrap: 'wrap' }}>
          <SaveButton />
          {actions}
          <Box sx={{ flex: 1, display: { xs: 'none', sm: 'block' } }} />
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
