import type { ReactElement } from 'react';
import { ConfirmSheet, type SheetVisibilityProps } from '../../components/ui';
import { t } from '../../i18n';

interface SignOutSheetProps extends SheetVisibilityProps {
  hasUnsentData: boolean;
  onConfirm: () => void;
}

export function SignOutSheet({
  hasUnsentData,
  ...props
}: SignOutSheetProps): ReactElement {
  const texts = hasUnsentData
    ? {
        title: t('account.signOut.unsentTitle'),
        message: t('account.signOut.unsentMessage'),
        confirmLabel: t('account.signOut.unsentConfirm'),
      }
    : {
        title: t('account.signOut.title'),
        message: t('account.signOut.message'),
        confirmLabel: t('account.signOut.action'),
      };
  return <ConfirmSheet {...props} {...texts} isDestructive={hasUnsentData} />;
}
