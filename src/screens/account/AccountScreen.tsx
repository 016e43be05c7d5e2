import { useEffect, useState, type ReactElement } from 'react';
import { SessionExpiredNotice } from '../../components/account/SessionExpiredNotice';
import { SignedOutState } from '../../components/account/SignedOutState';
import {
  AppText,
  ListGroup,
  ListRow,
  Screen,
  ScreenBody,
  ScreenHeader,
} from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { ProfileCard } from './ProfileCard';
import { SignOutSheet } from './SignOutSheet';
import { SyncStatusRow } from './SyncStatusRow';

export function AccountScreen({
  navigation,
}: ScreenProps<'Account'>): ReactElement {
  const { session, recordSync } = useServices();
  const { status, user } = useSession();
  const showToast = useToast();
  const [sheet, setSheet] = useState({
    isVisible: false,
    hasUnsentData: false,
  });
  const isSignedIn = status === 'signedIn';

  // Sends recent changes now, so that signing out has no needless warning.
  useEffect(() => void recordSync.run(), [recordSync]);

  function signOut(): void {
    void session.signOut();
    showToast(t('account.signOut.done'));
  }

  return (
    <Screen>
      <ScreenHeader title={t('account.title')} />
      {user ? (
        <ScreenBody>
          <ProfileCard user={user} />
          <SessionExpiredNotice />
          {isSignedIn && (
            <ListGroup>
              <SyncStatusRow />
              <ListRow
                icon="account-edit-outline"
                title={t('account.name.title')}
                onPress={() => navigation.navigate('ChangeName')}
              />
              <ListRow
                icon="lock-outline"
                title={t('account.password.title')}
                onPress={() => navigation.navigate('ChangePassword')}
              />
            </ListGroup>
          )}
          <ListGroup>
            <ListRow
              icon="logout"
              title={t('account.signOut.action')}
              accessory={null}
              onPress={() =>
                setSheet({
                  isVisible: true,
                  hasUnsentData: session.hasUnsentData(),
                })
              }
            />
            {isSignedIn && user.role === 'member' && (
              <ListRow
                icon="delete-outline"
                tone="danger"
                title={t('account.deletion.action')}
                onPress={() => navigation.navigate('DeleteAccount')}
              />
            )}
          </ListGroup>
          {user.role !== 'member' && (
            <AppText variant="secondary" color="textSecondary" align="center">
              {t('account.deletion.staffNote')}
            </AppText>
          )}
        </ScreenBody>
      ) : (
        <ScreenBody>
          <SignedOutState
            icon="account-outline"
            title={t('account.card.title')}
            message={t('account.card.message')}
          />
        </ScreenBody>
      )}
      <SignOutSheet
        {...sheet}
        onClose={() => setSheet({ ...sheet, isVisible: false })}
        onConfirm={signOut}
      />
    </Screen>
  );
}
