import { useState, type ReactElement } from 'react';
import { ConfirmSheet, IconButton } from '../../components/ui';
import type { Checklist } from '../../hooks/useChecklist';
import { t } from '../../i18n';

export function ResetChecklistButton({
  checklist,
}: {
  checklist: Checklist;
}): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      {checklist.checkedCount > 0 && (
        <IconButton
          icon="restore"
          label={t('information.reset.action')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmSheet
        title={t('information.reset.title')}
        message={t('information.reset.message')}
        confirmLabel={t('information.reset.confirm')}
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={checklist.reset}
      />
    </>
  );
}
