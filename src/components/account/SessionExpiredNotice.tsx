import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { Notice } from '../ui';

/** Shows nothing unless the server has refused the session. */
export function SessionExpiredNotice(): ReactElement | null {
  const navigation = useNavigation();
  if (useSession().status !== 'expired') return null;
  return (
    <Notice
      tone="warning"
      icon="account-lock-outline"
      message={t('account.expired.message')}
      action={{
        label: t('account.expired.action'),
        onPress: () => navigation.navigate('SignIn'),
      }}
    />
  );
}
