import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ListRow } from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';

export function SyncStatusRow(): ReactElement {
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
