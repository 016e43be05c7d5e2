import { useState, type ReactElement } from 'react';
import { ConfirmSheet, IconButton } from '../../components/ui';
import { useDownloadsStore } from '../../hooks/useDownloads';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';

export function RemoveAllButton(): ReactElement {
  const { downloads } = useServices();
  const hasDownloads = useDownloadsStore(
    ({ records, storedBytes }) =>
      Object.keys(records).length > 0 || storedBytes > 0,
  );
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      {hasDownloads && (
        <IconButton
          icon="delete-sweep-outline"
          label={t('downloads.actions.removeAll')}
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      <ConfirmSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('downloads.removal.allTitle')}
        message={t('downloads.removal.allMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={downloads.removeAll}
      />
    </>
  );
}
