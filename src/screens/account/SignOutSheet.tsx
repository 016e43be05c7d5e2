import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, type SheetVisibilityProps } from '../../components/ui';

interface SignOutSheetProps extends SheetVisibilityProps {
  hasUnsentData: boolean;
  onConfirm: () => void;
}

export function SignOutSheet({
  hasUnsentData,
  ...props
}: SignOutSheetProps): ReactElement {
  const { t } = useTranslation();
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
