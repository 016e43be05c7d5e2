import { useState, type ReactElement } from 'react';
import { Button, EmptyState, Notice } from '../../components/ui';
import { splitRecoveryCode } from '../../domain/will/recoveryCode';
import { useShareText } from '../../hooks/useShareText';
import { t } from '../../i18n';
import { CodeCard } from './CodeCard';
import { CodeCheckView } from './CodeCheckView';
import { footerStyles, WillLayout } from './WillLayout';

interface RecoveryCodeViewProps {
  code: string;
  /** The member has yet to retype one group. */
  isPending: boolean;
  onClose: () => void;
}

export function RecoveryCodeView({
  code,
  isPending,
  onClose,
}: RecoveryCodeViewProps): ReactElement {
  const shareText = useShareText();
  const groups = splitRecoveryCode(code);
  const [isChecking, setIsChecking] = useState(false);
  if (isChecking) {
    return (
      <CodeCheckView
        groups={groups}
        onBack={() => setIsChecking(false)}
        onConfirmed={onClose}
      />
    );
  }
  return (
    <WillLayout
      footer={
        isPending ? (
          <>
            <Button
              label={t('will.conflict.later')}
              variant="outline"
              onPress={onClose}
              style={footerStyles.button}
            />
            <Button
              label={t('will.code.confirm')}
              onPress={() => setIsChecking(true)}
              style={footerStyles.button}
            />
          </>
        ) : (
          <Button
            label={t('common.close')}
            onPress={onClose}
            style={footerStyles.button}
          />
        )
      }
    >
      <EmptyState
        isCompact
        icon="key-outline"
        title={t('will.code.title')}
        message={t('will.code.message')}
      />
      <CodeCard groups={groups} />
      <Notice tone="warning" message={t('will.code.warning')} />
      <Button
        label={t('will.code.share')}
        icon="share-variant-outline"
        variant="text"
        onPress={() =>
          shareText({
            title: t('will.code.shareTitle'),
            message: groups.join('-'),
          })
        }
      />
    </WillLayout>
  );
}
