import { Box, Card, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { CreateButton, EditButton, Show, useRecordContext } from 'react-admin';
import { EpisodeImport } from './import/EpisodeImport';
import { EpisodeTable } from './EpisodeTable';
import { TEACHER_ROLE_LABELS, type SeriesRecord } from './labels';
import { SeriesCover } from './SeriesCover';
import { SeriesStatusChip } from './SeriesStatusChip';

/** The first episode appears by itself, when its conversion ends. */
const EMPTY_SERIES_POLL_INTERVAL_MS = 5000;

const ROW_STYLE = { gap: 2, alignItems: 'center', flexWrap: 'wrap' };

function SeriesDetails(): ReactElement | null {
  const series = useRecordContext<SeriesRecord>();
  if (!series) return null;
  return (
    <Stack sx={{ gap: 2 }}>
      <Card sx={{ p: 3 }}>
        <Stack direction="row" sx={{ ...ROW_STYLE, gap: 3 }}>
          <SeriesCover series={series} size={120} />
          <Box sx={{ flex: '1 1 280px', overflowWrap: 'anywhere' }}>
            <SeriesStatusChip series={series} />
            <Typography variant="h5" component="h2" sx={{ mt: 1 }}>
              {series.title}
            </Typography>
            <Typography variant="body2" color="textSecondary">
              {TEACHER_ROLE_LABELS[series.teacherRole]} · {series.teacherTitle}
            </Typography>
            <Typography variant="body2" sx={{ mt: 1 }}>
              {series.description}
            </Typography>
          </Box>
          <EditButton label="Modifier la série" variant="outlined" />
        </Stack>
      </Card>
      <Stack direction="row" sx={ROW_STYLE}>
        <Typography variant="h6" component="h3" sx={{ flex: 1 }}>
          Épisodes
        </Typography>
        <CreateButton
          resource="lessons"
          label="Nouvel épisode"
          variant="contained"
          size="medium"
          state={{ record: { seriesId: series.id } }}
        />
      </Stack>
      <EpisodeImport series={series} />
      <EpisodeTable />
    </Stack>
  );
}

export function SeriesPage(): ReactElement {
  return (
    <Show<SeriesRecord>
      title="Série de cours"
      actions={false}
      component="div"
      queryOptions={{
        refetchInterval: ({ state }) =>
          state.data?.episodeCount === 0 && EMPTY_SERIES_POLL_INTERVAL_MS,
      }}
    >
      <SeriesDetails />
    </Show>
  );
}
