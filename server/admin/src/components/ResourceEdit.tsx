import { useState, type ReactElement } from 'react';
import { Edit, useNotify, type EditProps, type HttpError } from 'react-admin';
import { getErrorCode } from '../api/errors';
import { FORM_PAGE_STYLE } from './ResourceForm';
import { VersionConflictContext } from './VersionConflictAlert';

/** An edit page that waits for the server, so that a refused save keeps the form's text. */
export function ResourceEdit(props: EditProps): ReactElement {
  const notify = useNotify();
  const [hasConflict, setHasConflict] = useState(false);

  function handleError(error: Error): void {
    if (getErrorCode(error) === 'version_conflict') setHasConflict(true);
    else if (!(error as HttpError).body?.errors)
      notify(error.message, { type: 'error' });
  }

  return (
    <VersionConflictContext
      value={{ hasConflict, clearConflict: () => setHasConflict(false) }}
    >
      <Edit
        mutationMode="pessimistic"
        mutationOptions={{ onError: handleError }}
        actions={false}
        sx={FORM_PAGE_STYLE}
        {...props}
      />
    </VersionConflictContext>
  );
}
