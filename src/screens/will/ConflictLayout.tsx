import { useState, type ReactElement, type ReactNode } from 'react';
import { AppText, Button, Card, ConfirmSheet } from '../../components/ui';
import { t } from '../../i18n';
import { footerStyles, WillLayout } from './WillLayout';

interface ConflictLayoutProps {
  message: string;
  keepLabel: string;
  isChosen?: boolean;
  confirmMessage: string;
  onConfirm: () => void;
  onPostpone: () => void;
  children: ReactNode;
}

export function ConflictLayout({
  message,
  keepLabel,
  isChosen = true,
  confirmMessage,
  onConfirm,
  onPostpone,
  children,
}: ConflictLayoutProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <WillLayout
        footer={
          <>
            <Button
              label={t('will.conflict.later')}
              variant="outline"
              onPress={onPostpone}
              style={footerStyles.button}
            />
            <Button
              label={keepLabel}
              isDisabled={!isChosen}
              onPress={() => setIsConfirming(true)}
              style={footerStyles.button}
            />
          </>
        }
      >
        <Card tone="gold">
          <AppText role="heading" variant="heading">
            {t('will.conflict.title')}
          </AppText>
          <AppText variant="secondary">{message}</AppText>
        </Card>
        {children}
      </WillLayout>
      <ConfirmSheet
        isDestructive
        title={t('will.conflict.confirmTitle')}
        message={confirmMessage}
        confirmLabel={t('will.conflict.confirm')}
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={onConfirm}
      />
    </>
  );
}
