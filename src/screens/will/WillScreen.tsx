import type { ReactElement } from 'react';
import { SignedOutState } from '../../components/account/SignedOutState';
import { EmptyState, ListSkeleton } from '../../components/ui';
import { useSession } from '../../hooks/useSession';
import { useWillLoading } from '../../hooks/useWill';
import { t } from '../../i18n';
import type { SessionUser } from '../../store/sessionStore';
import { MemberWill } from './MemberWill';
import { WillLayout } from './WillLayout';

function WillLoader({ user }: { user: SessionUser }): ReactElement {
  const { codes, hasFailed, retry } = useWillLoading(user.id);
  if (codes) return <MemberWill user={user} codes={codes} />;
  return (
    <WillLayout>
      {hasFailed ? (
        <EmptyState
          icon="alert-circle-outline"
          title={t('common.errors.title')}
          message={t('will.loadFailed')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      ) : (
        <ListSkeleton coverSize={0} />
      )}
    </WillLayout>
  );
}

export function WillScreen(): ReactElement {
  const { user } = useSession();
  if (user) return <WillLoader key={user.id} user={user} />;
  return (
    <WillLayout>
      <SignedOutState
        icon="script-text-outline"
        title={t('will.signedOut.title')}
        message={t('will.signedOut.message')}
      />
    </WillLayout>
  );
}
