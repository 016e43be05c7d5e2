import { Fragment, type ReactElement, type ReactNode } from 'react';
import { SignedOutState } from '../../components/account/SignedOutState';
import { ScreenBody } from '../../components/ui';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';

/** Remounts its content for each member, so that no typed text passes from one to the next. */
export function MembersOnly({
  children,
}: {
  children: (userId: string) => ReactNode;
}): ReactElement {
  const { user } = useSession();
  if (user) return <Fragment key={user.id}>{children(user.id)}</Fragment>;
  return (
    <ScreenBody>
      <SignedOutState
        icon="message-question-outline"
        title={t('questions.mine.signedOut.title')}
        message={t('questions.mine.signedOut.message')}
      />
    </ScreenBody>
  );
}
