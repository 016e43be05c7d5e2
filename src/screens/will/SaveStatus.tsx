import type { ReactElement } from 'react';
import { AppText } from '../../components/ui';
import type { BackupStatus } from '../../domain/will/willRecord';
import { t } from '../../i18n';
import { formatUpdateTime } from '../../i18n/formatDate';

interface SaveStatusProps {
  updatedAt: string;
  backupStatus: BackupStatus;
}

export function SaveStatus({
  updatedAt,
  backupStatus,
}: SaveStatusProps): ReactElement {
  const time = formatUpdateTime(new Date(updatedAt));
  return (
    <AppText variant="caption" color="textSecondary" align="center">
      {t(`will.backupStatus.${backupStatus}`, { time })}
    </AppText>
  );
}
