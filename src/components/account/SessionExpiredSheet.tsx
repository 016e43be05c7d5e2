import { useEffect, useState, type ReactElement } from 'react';
import { t } from '../../i18n';
import { ConfirmSheet } from '../ui';
import { useExpiryPrompt } from './useExpiryPrompt';

/** Asks the user to sign in again, once per refused session and launch. */
export function SessionExpiredSheet(): ReactElement {
  const { isExpired, title, message, action } = useExpiryPrompt();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => setIsVisible(isExpired), [isExpired]);
  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={title}
      message={message}
      confirmLabel={action.label}
      cancelLabel={t('account.expired.later')}
      onClose={() => setIsVisible(false)}
      onConfirm={action.onPress}
    />
  );
}
