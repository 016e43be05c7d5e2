import AttachmentIcon from '@mui/icons-material/AttachFile';
import { Typography } from '@mui/material';
import type { ReactElement } from 'react';
import {
  DataTable,
  ReferenceInput,
  SearchInput,
  SelectInput,
} from 'react-admin';
import { createSelectFilter } from '../../components/createSelectFilter';
import { formatDateTime } from '../../components/formatDateTime';
import { ResourceList } from '../../components/ResourceList';
import { StatusChip } from '../../components/StatusChip';
import { STATUS_LABELS, STATUS_TONES, type RequestRecord } from './labels';

const Column = DataTable.Col<RequestRecord>;

const filters = [
  <SearchInput source="q" alwaysOn />,
  <ReferenceInput
    source="partnerId"
    reference="partners"
    perPage={200}
    alwaysOn
  >
    <SelectInput label="Partenaire" optionText="name" emptyText="Tous" />
  </ReferenceInput>,
  createSelectFilter('status', 'État', STATUS_LABELS),
];

export function RequestList(): ReactElement {
  return (
    <ResourceList
      emptyMessage="Aucune demande pour le moment."
      filters={filters}
      sort={{ field: 'createdAt', order: 'DESC' }}
    >
      <DataTable bulkActionButtons={false} rowClick="show">
        <Column source="contactName" label="Nom" />
        <Column label="Partenaire" render={({ partner }) => partner.name} />
        <Column
          label="Message"
          render={({ message, attachment }) => (
            <Typography noWrap variant="body2" sx={{ maxWidth: 280 }}>
              {attachment && (
                <AttachmentIcon
                  titleAccess="Pièce jointe"
                  fontSize="inherit"
                  sx={{ mr: 0.5, verticalAlign: 'middle' }}
                />
              )}
              {message}
            </Typography>
          )}
        />
        <Column
          source="status"
          label="État"
          render={({ status }) => (
            <StatusChip
              label={STATUS_LABELS[status]}
              tone={STATUS_TONES[status]}
            />
          )}
        />
        <Column
          source="createdAt"
          label="Réception"
          sx={{ whiteSpace: 'nowrap' }}
          render={({ createdAt }) => formatDateTime(createdAt)}
        />
      </DataTable>
    </ResourceList>
  );
}
