import { Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { DataTable, SearchInput } from 'react-admin';
import { createSelectFilter } from '../../components/createSelectFilter';
import { formatDateTime } from '../../components/formatDateTime';
import { formatNumber } from '../../components/formatQuantity';
import { ImageThumbnail } from '../../components/ImageThumbnail';
import { ResourceList, WIDE_COLUMN_STYLE } from '../../components/ResourceList';
import { StatusChip } from '../../components/StatusChip';
import {
  CATEGORY_LABELS,
  STATUS_LABELS,
  STATUS_TONES,
  type NewsRecord,
} from './labels';
import { NotifyButton } from './NotifyButton';

const Column = DataTable.Col<NewsRecord>;

const filters = [
  <SearchInput source="q" alwaysOn />,
  createSelectFilter('category', 'Catégorie', CATEGORY_LABELS, 'Toutes'),
  createSelectFilter('status', 'État', STATUS_LABELS),
];

export function NewsList(): ReactElement {
  return (
    <ResourceList
      createLabel="Nouvelle actualité"
      emptyMessage="Aucune actualité pour le moment."
      filters={filters}
      sort={{ field: 'publishedAt', order: 'DESC' }}
    >
      <DataTable bulkActionButtons={false}>
        <Column
          source="title"
          label="Titre"
          render={({ imageId, title }) => (
            <Stack
              direction="row"
              sx={{
                gap: 1.5,
                alignItems: 'center',
                fontWeight: 500,
                overflowWrap: 'anywhere',
              }}
            >
              <ImageThumbnail imageId={imageId} />
              {title}
            </Stack>
          )}
        />
        <Column
          source="category"
          label="Catégorie"
          sx={WIDE_COLUMN_STYLE}
          render={({ category }) => CATEGORY_LABELS[category]}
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
          source="publishedAt"
          label="Publication"
          sx={{ ...WIDE_COLUMN_STYLE, whiteSpace: 'nowrap' }}
          render={({ publishedAt }) => formatDateTime(publishedAt)}
        />
        <Column
          source="openingCount"
          label="Ouvertures"
          align="right"
          sx={WIDE_COLUMN_STYLE}
          render={({ openingCount }) => formatNumber(openingCount)}
        />
        <Column label="Notification">
          <NotifyButton />
        </Column>
      </DataTable>
    </ResourceList>
  );
}
