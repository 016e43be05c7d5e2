import type { ReactElement } from 'react';
import { Notice } from '../ui';
import { useExpiryPrompt } from './useExpiryPrompt';

/** Shows nothing unless the server has refused the session. */
export function SessionExpiredNotice(): ReactElement | null {
  const { isExpired, message, action } = useExpiryPrompt();
  if (!isExpired) return null;
  return (
    <Notice
      tone="warning"
      icon="account-lock-outline"
      message={message}
      action={action}
    />
  );
}
