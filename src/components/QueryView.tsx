import type { ReactElement, ReactNode } from 'react';
import type { QueryState } from '../hooks/QueryState';
import { t } from '../i18n';
import {
  getErrorMessage,
  isWithdrawnError,
  OfflineError,
} from '../services/api/ApiError';
import { EmptyState, ListSkeleton } from './ui';

interface QueryPlaceholderProps {
  query: Pick<QueryState<unknown>, 'error' | 'refetch'>;
  skeleton?: ReactElement;
  isCompact?: boolean;
}

/** What a query shows while it has no data: a skeleton, the notice that it was withdrawn, or the failure with a retry. */
export function QueryPlaceholder({
  query: { error, refetch },
  skeleton = <ListSkeleton />,
  isCompact,
}: QueryPlaceholderProps): ReactElement {
  if (!error) return skeleton;
  if (isWithdrawnError(error)) {
    return (
      <EmptyState
        isCompact={isCompact}
        icon="archive-outline"
        title={t('common.content.removed.title')}
        message={t('common.content.removed.message')}
      />
    );
  }
  const isOffline = error instanceof OfflineError;
  return (
    <EmptyState
      isCompact={isCompact}
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t(isOffline ? 'common.offline.title' : 'common.errors.title')}
      message={isOffline ? t('common.offline.message') : getErrorMessage(error)}
      action={{
        label: t('common.retry'),
        icon: 'refresh',
        onPress: () => void refetch(),
      }}
    />
  );
}

interface QueryViewProps<Data> extends QueryPlaceholderProps {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the query's data, even when its last refresh failed, or else its placeholder. */
export function QueryView<Data>({
  children,
  ...props
}: QueryViewProps<Data>): ReactNode {
  const { data } = props.query;
  return data === undefined ? <QueryPlaceholder {...props} /> : children(data);
}
