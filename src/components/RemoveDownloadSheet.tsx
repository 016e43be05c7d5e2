import type { ReactElement } from 'react';
import { useServices } from '../hooks/useServices';
import { t } from '../i18n';
import { ConfirmSheet, type SheetVisibilityProps } from './ui';

interface RemoveDownloadSheetProps extends SheetVisibilityProps {
  ids: string[];
  title: string;
}

export function RemoveDownloadSheet({
  ids,
  title,
  ...visibilityProps
}: RemoveDownloadSheetProps): ReactElement {
  const { downloads } = useServices();
  return (
    <ConfirmSheet
      {...visibilityProps}
      title={t('downloads.removal.title')}
      message={t('downloads.removal.message', { title })}
      confirmLabel={t('common.delete')}
      isDestructive
      onConfirm={() => downloads.remove(ids)}
    />
  );
}
