import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './ui';

export function NoResults(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      title={t('common.noResults.title')}
      message={t('common.noResults.message')}
    />
  );
}
