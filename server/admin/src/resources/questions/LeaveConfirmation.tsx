import type { ReactElement } from 'react';
import { Confirm } from 'react-admin';
import { useBlocker, useBeforeUnload } from 'react-router';

export function LeaveConfirmation({
  isEnabled,
}: {
  isEnabled: boolean;
}): ReactElement {
  const blocker = useBlocker(isEnabled);
  useBeforeUnload((event) => {
    if (isEnabled) event.preventDefault();
  });
  return (
    <Confirm
      isOpen={blocker.state === 'blocked'}
      title={'Quitter sans enregistrer\u00a0?'}
      content="Vos dernières modifications seront perdues."
      confirm="Quitter"
      confirmColor="warning"
      onConfirm={() => blocker.proceed?.()}
      onClose={() => blocker.reset?.()}
    />
  );
}
