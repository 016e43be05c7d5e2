import type { ReactElement } from 'react';
import { AppText } from '../../components/ui';
import { t } from '../../i18n';
import { formatUpdateTime } from '../../i18n/formatDate';

interface SaveStatusProps {
  updatedAt: string;
  isUnsent: boolean;
}

export function SaveStatus({
  updatedAt,
  isUnsent,
}: SaveStatusProps): ReactElement {
  const time = formatUpdateTime(new Date(updatedAt));
  return (
    <AppText variant="caption" color="textSecondary" align="center">
      {t(isUnsent ? 'will.savedUnsent' : 'will.savedAndSent', { time })}
    </AppText>
  );
}
