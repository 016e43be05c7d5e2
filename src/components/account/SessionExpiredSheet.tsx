import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { ConfirmSheet } from '../ui';

/** Asks the user to sign in again, once per refused session and launch. */
export function SessionExpiredSheet(): ReactElement {
  const navigation = useNavigation();
  const isExpired = useSession().status === 'expired';
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => setIsVisible(isExpired), [isExpired]);
  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t('account.expired.title')}
      message={t('account.expired.message')}
      confirmLabel={t('account.expired.action')}
      cancelLabel={t('account.expired.later')}
      onClose={() => setIsVisible(false)}
      onConfirm={() => navigation.navigate('SignIn')}
    />
  );
}
