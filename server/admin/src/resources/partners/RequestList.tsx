import AttachmentIcon from '@mui/icons-material/AttachFile';
import { Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import {
  DataTable,
  ReferenceInput,
  SearchInput,
  SelectInput,
} from 'react-admin';
import { createSelectFilter } from '../../components/createSelectFilter';
import { formatDateTime } from '../../components/formatDateTime';
import { ResourceList, WIDE_COLUMN_STYLE } from '../../components/ResourceList';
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
  createSelectFilter('isUndelivered', 'E-mail', { true: 'Non transmis' }),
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
          sx={WIDE_COLUMN_STYLE}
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
          render={({ status, mailFailure }) => (
            <Stack direction="row" sx={{ gap: 0.5, flexWrap: 'wrap' }}>
              <StatusChip
                label={STATUS_LABELS[status]}
                tone={STATUS_TONES[status]}
              />
              {mailFailure && (
                <StatusChip label="Non transmise" tone="negative" />
              )}
            </Stack>
          )}
        />
        <Column
          source="createdAt"
          label="Réception"
          sx={{ ...WIDE_COLUMN_STYLE, whiteSpace: 'nowrap' }}
          render={({ createdAt }) => formatDateTime(createdAt)}
        />
      </DataTable>
    </ResourceList>
  );
}
