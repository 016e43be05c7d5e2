import type { ReactElement } from 'react';
import { t } from '../i18n';
import { EmptyState } from './ui';

export function NoResults(): ReactElement {
  return (
    <EmptyState
      icon="magnify"
      title={t('common.noResults.title')}
      message={t('common.noResults.message')}
    />
  );
}
