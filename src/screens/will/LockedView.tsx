import { useState, type ReactElement } from 'react';
import { Button, ConfirmSheet, Notice } from '../../components/ui';
import type { Will } from '../../domain/will/will';
import { useSaveErrorHandler } from '../../hooks/useSaveErrorHandler';
import { t } from '../../i18n';
import { LegalNotice } from './LegalNotice';
import { SaveStatus } from './SaveStatus';
import { useSharePdf } from './useSharePdf';
import { WillDocument } from './WillDocument';
import { footerStyles, WillLayout } from './WillLayout';
import type { WillViewProps } from './WillViewProps';

export function LockedView({
  will,
  editing,
  backupStatus,
  notices,
  renderMenu,
}: WillViewProps & { will: Will }): ReactElement {
  const handleSaveError = useSaveErrorHandler();
  const { isSharing, sharePdf } = useSharePdf();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <WillLayout
        status="locked"
        action={renderMenu()}
        footer={
          <>
            <Button
              label={t('will.unlock.action')}
              variant="outline"
              onPress={() => setIsConfirming(true)}
              style={footerStyles.button}
            />
            <Button
              label={t('will.export')}
              isBusy={isSharing}
              onPress={() => sharePdf(will)}
              style={footerStyles.button}
            />
          </>
        }
      >
        {notices}
        <Notice icon="lock-check-outline" message={t('will.lock.notice')} />
        <WillDocument will={will} canShareBurialWishes />
        <LegalNotice />
        <SaveStatus updatedAt={will.updatedAt} backupStatus={backupStatus} />
      </WillLayout>
      <ConfirmSheet
        title={t('will.unlock.title')}
        message={t('will.unlock.message')}
        confirmLabel={t('will.unlock.action')}
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => void editing.save('draft').catch(handleSaveError)}
      />
    </>
  );
}
