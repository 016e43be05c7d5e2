import type { ReactElement } from 'react';
import type { QueryState } from '../hooks/QueryState';
import { useClockValue } from '../hooks/useClockValue';
import { useIsOnline } from '../hooks/useIsOnline';
import { t } from '../i18n';
import { formatUpdateTime } from '../i18n/formatDate';
import { OfflineError } from '../services/api/ApiError';
import { Notice } from './ui';

interface OfflineBannerProps {
  query: Omit<QueryState<unknown>, 'refetch'>;
}

/** Says how old the data is while it cannot be refreshed. */
export function OfflineBanner({
  query: { data, error, dataUpdatedAt },
}: OfflineBannerProps): ReactElement | null {
  const isOffline = !useIsOnline() || error instanceof OfflineError;
  const time = useClockValue((now) =>
    formatUpdateTime(new Date(dataUpdatedAt), now),
  );
  if (data === undefined || (!isOffline && !error)) return null;
  return (
    <Notice
      tone="warning"
      icon={isOffline ? 'cloud-off-outline' : 'alert-outline'}
      message={
        isOffline
          ? t('common.offline.since', { time })
          : t('common.errors.refreshFailed', { time })
      }
    />
  );
}
