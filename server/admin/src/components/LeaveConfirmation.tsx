import type { ReactElement } from 'react';
import { Confirm } from 'react-admin';
import { useBeforeUnload, useBlocker } from 'react-router';

/** Asks before the user leaves the page, when `hasUnsavedWork` returns true at that moment. */
export function LeaveConfirmation({
  hasUnsavedWork,
}: {
  hasUnsavedWork: () => boolean;
}): ReactElement {
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) =>
      currentLocation.pathname !== nextLocation.pathname && hasUnsavedWork(),
  );
  useBeforeUnload((event) => {
    if (hasUnsavedWork()) event.preventDefault();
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
