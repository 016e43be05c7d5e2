import { useState, type ReactElement } from 'react';
import { Button, ConfirmSheet, EmptyState } from '../../components/ui';
import { t } from '../../i18n';
import { CodeForm } from './CodeForm';
import { WillLayout } from './WillLayout';

interface UnreadableViewProps {
  status: 'codeMissing' | 'damaged';
  /** Called once the member has confirmed that the unreadable version may be replaced. */
  onGiveUp: () => void;
  /** Given when the device has a version of its own to go back to. */
  onPostpone?: () => void;
}

export function UnreadableView({
  status,
  onGiveUp,
  onPostpone,
}: UnreadableViewProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const needsCode = status === 'codeMissing';
  const problem = needsCode ? 'codeEntry' : 'damaged';
  const outcome = onPostpone ? 'replace' : 'restart';
  return (
    <>
      <WillLayout>
        <EmptyState
          isCompact
          icon={needsCode ? 'shield-key-outline' : 'file-alert-outline'}
          title={t(`will.${problem}.title`)}
          message={t(
            `will.${problem}.${onPostpone ? 'otherVersionMessage' : 'message'}`,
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
        <Button
          label={t(
            needsCode ? 'will.codeEntry.lost' : `will.${outcome}.action`,
          )}
          variant={needsCode ? 'text' : 'dangerTonal'}
          onPress={() => setIsConfirming(true)}
        />
      </WillLayout>
      <ConfirmSheet
        isDestructive
        title={t(`will.${outcome}.title`)}
        message={t(`will.${outcome}.message`)}
        confirmLabel={t(`will.${outcome}.action`)}
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={onGiveUp}
      />
    </>
  );
}
