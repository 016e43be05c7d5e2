import { Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { DataTable, SearchInput, useListContext } from 'react-admin';
import { formatDuration } from '../../components/formatQuantity';
import { PositionField } from '../../components/PositionField';
import { ResourceList } from '../../components/ResourceList';
import { TEACHER_ROLE_LABELS, type SeriesRecord } from './labels';
import { SeriesCover } from './SeriesCover';
import { SeriesStatusChip } from './SeriesStatusChip';

const Column = DataTable.Col<SeriesRecord>;

function formatEpisodeCounts(series: SeriesRecord): string {
  const { episodeCount, draftCount } = series;
  return draftCount > 0
    ? `${episodeCount} (+${draftCount} en brouillon)`
    : String(episodeCount);
}

function SeriesTable(): ReactElement {
  const isSearching = Boolean(useListContext().filterValues.q);
  return (
    <DataTable bulkActionButtons={false} rowClick="show">
      {!isSearching && (
        <Column label="Ordre" sx={{ width: 140 }}>
          <PositionField />
        </Column>
      )}
      <Column
        label="Série"
        render={(series) => (
          <Stack direction="row" sx={{ gap: 1.5, alignItems: 'center' }}>
            <SeriesCover series={series} size={52} />
            <Stack sx={{ fontWeight: 500, overflowWrap: 'anywhere' }}>
              {series.title}
              <Typography variant="body2" color="textSecondary">
                {TEACHER_ROLE_LABELS[series.teacherRole]} ·{' '}
                {series.teacherTitle}
              </Typography>
            </Stack>
          </Stack>
        )}
      />
      <Column label="Épisodes" render={formatEpisodeCounts} />
      <Column
        label="Durée"
        render={({ totalDurationSec }) => formatDuration(totalDurationSec)}
      />
      <Column
        label="État"
        render={(series) => <SeriesStatusChip series={series} />}
      />
    </DataTable>
  );
}

export function SeriesList(): ReactElement {
  return (
    <ResourceList
      createLabel="Nouvelle série"
      emptyMessage="Aucune série de cours pour le moment."
      filters={[<SearchInput key="q" source="q" alwaysOn />]}
      sort={{ field: 'position', order: 'ASC' }}
    >
      <SeriesTable />
    </ResourceList>
  );
}
