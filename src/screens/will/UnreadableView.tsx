import { useState, type ReactElement } from 'react';
import { Button, ConfirmSheet, EmptyState } from '../../components/ui';
import { t } from '../../i18n';
import { CodeForm } from './CodeForm';
import { WillLayout } from './WillLayout';

interface UnreadableViewProps {
  status: 'codeMissing' | 'damaged';
  /** How the member can do without this version. `onConfirm` follows a confirmation. */
  giveUp?: { outcome: 'restart' | 'erase' | 'replace'; onConfirm: () => void };
  /** Given when the unreadable version is the server's side of a conflict. */
  onPostpone?: () => void;
}

export function UnreadableView({
  status,
  giveUp,
  onPostpone,
}: UnreadableViewProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const needsCode = status === 'codeMissing';
  const problem = needsCode ? 'codeEntry' : 'damaged';
  const hasOwnVersion = giveUp?.outcome === 'replace';
  return (
    <>
      <WillLayout>
        <EmptyState
          isCompact
          icon={needsCode ? 'shield-key-outline' : 'file-alert-outline'}
          title={t(`will.${problem}.title`)}
          message={t(
            `will.${problem}.${hasOwnVersion ? 'otherVersionMessage' : 'message'}`,
          )}
        />
        {needsCode && <CodeForm />}
        {onPostpone && (
          <Button
            label={t('will.conflict.postpone')}
            variant="tonal"
            onPress={onPostpone}
          />
        )}
        {giveUp && (
          <Button
            label={t(
              needsCode && !hasOwnVersion
                ? 'will.codeEntry.lost'
                : `will.${giveUp.outcome}.action`,
            )}
            variant={needsCode ? 'text' : 'dangerTonal'}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </WillLayout>
      {giveUp && (
        <ConfirmSheet
          isDestructive={giveUp.outcome !== 'restart'}
          title={t(`will.${giveUp.outcome}.title`)}
          message={t(`will.${giveUp.outcome}.message`)}
          confirmLabel={t(`will.${giveUp.outcome}.action`)}
          isVisible={isConfirming}
          onClose={() => setIsConfirming(false)}
          onConfirm={giveUp.onConfirm}
        />
      )}
    </>
  );
}
