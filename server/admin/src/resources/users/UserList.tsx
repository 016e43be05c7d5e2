import type { ReactElement } from 'react';
import { DataTable, SearchInput } from 'react-admin';
import { createSelectFilter } from '../../components/createSelectFilter';
import { ResourceList } from '../../components/ResourceList';
import { StatusChip } from '../../components/StatusChip';
import { getStatus, ROLE_LABELS, type StaffUser } from './labels';

const Column = DataTable.Col<StaffUser>;

const filters = [
  <SearchInput source="q" alwaysOn />,
  createSelectFilter('role', 'Rôle', ROLE_LABELS),
];

export function UserList(): ReactElement {
  return (
    <ResourceList
      createLabel="Inviter"
      emptyMessage="Personne pour le moment."
      filters={filters}
      sort={{ field: 'displayName', order: 'ASC' }}
    >
      <DataTable bulkActionButtons={false}>
        <Column source="displayName" label="Nom" />
        <Column source="email" label="Adresse e-mail" />
        <Column
          source="role"
          label="Rôle"
          render={({ role }) => ROLE_LABELS[role]}
        />
        <Column source="scholarTitle" label="Titre" />
        <Column
          source="isActive"
          label="État"
          render={(user) => <StatusChip {...getStatus(user)} />}
        />
      </DataTable>
    </ResourceList>
  );
}
