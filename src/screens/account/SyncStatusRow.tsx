import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ListRow } from '../../components/ui';
import { useServices } from '../../hooks/useServices';

export function SyncStatusRow(): ReactElement {
  const { t } = useTranslation();
  const { memberRecords } = useServices();
  const isPending = useStore(
    memberRecords.store,
    ({ ownerId }) => memberRecords.listUnsynced(ownerId).length > 0,
  );
  const status = isPending ? 'pending' : 'upToDate';
  return (
    <ListRow
      icon={isPending ? 'cloud-clock-outline' : 'cloud-check-outline'}
      title={t(`account.sync.${status}`)}
      subtitle={t(`account.sync.${status}Hint`)}
    />
  );
}
