import UploadIcon from '@mui/icons-material/DriveFolderUploadOutlined';
import {
  Alert,
  Box,
  Button,
  Card,
  FormControlLabel,
  Stack,
  Switch,
  Typography,
} from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useNotify, useRefresh } from 'react-admin';
import { useDropzone } from 'react-dropzone';
import { api } from '../../../api/client';
import { formatCount } from '../../../components/formatQuantity';
import { LeaveConfirmation } from '../../../components/LeaveConfirmation';
import { colors } from '../../../theme';
import type { SeriesRecord } from '../labels';
import { ImportRow } from './ImportRow';
import {
  hasFailed,
  useEpisodeImport,
  type EpisodeImportState,
} from './useEpisodeImport';

function DropZone({
  onFiles,
}: {
  onFiles: (files: File[]) => void;
}): ReactElement {
  const { getRootProps, getInputProps, isDragActive, open } = useDropzone({
    onDrop: onFiles,
    noClick: true,
    noKeyboard: true,
  });
  return (
    <Stack
      {...getRootProps()}
      direction="row"
      sx={{
        p: 2.5,
        gap: 2,
        alignItems: 'center',
        flexWrap: 'wrap',
        bgcolor: isDragActive ? colors.primaryTint : undefined,
      }}
    >
      <input {...getInputProps({ 'aria-label': 'Fichiers des épisodes' })} />
      <UploadIcon color="primary" fontSize="large" />
      <Box sx={{ flex: '1 1 200px' }}>
        <Typography sx={{ fontWeight: 500 }}>
          Déposez ici plusieurs enregistrements
        </Typography>
        <Typography variant="body2" color="textSecondary">
          Leurs noms donnent les titres et l’ordre, que vous pourrez corriger.
        </Typography>
      </Box>
      <Button variant="outlined" onClick={open}>
        Choisir des fichiers
      </Button>
    </Stack>
  );
}

function describeNextStep(
  series: SeriesRecord,
  { rows }: EpisodeImportState,
): string {
  const uploadingCount = rows.filter(
    (row) => !row.mediaId && !hasFailed(row),
  ).length;
  if (uploadingCount > 0)
    return `Encore ${formatCount(uploadingCount, 'fichier')} à envoyer. Gardez cette page ouverte.`;
  if (series.status === 'draft')
    return 'Ils paraîtront quand vous publierez la série.';
  return 'Ils paraîtront ensemble une fois convertis, même si vous quittez la page après les avoir publiés.';
}

function ImportFooter({
  series,
  state,
}: {
  series: SeriesRecord;
  state: EpisodeImportState;
}): ReactElement {
  const notify = useNotify();
  const refresh = useRefresh();
  const [shouldNotify, setShouldNotify] = useState(true);
  const rows = state.rows.filter((row) => !hasFailed(row));
  const episodes = rows.flatMap(({ id, title, mediaId }) =>
    mediaId && title.trim() ? { id, title, mediaId } : [],
  );
  const publish = useMutation({
    async mutationFn() {
      await api.POST('/staff/lesson-series/{id}/episodes', {
        params: { path: { id: series.id } },
        body: { episodes, status: 'published', shouldNotify },
      });
      return episodes.map(({ id }) => id);
    },
    onSuccess(ids) {
      state.removeRows(ids);
      notify(formatCount(ids.length, 'épisode ajouté', 'épisodes ajoutés'));
      refresh();
    },
  });
  return (
    <Box sx={{ p: 2, borderTop: 1, borderColor: 'divider' }}>
      {publish.error && (
        <Alert severity="error" sx={{ mb: 2 }}>
          {publish.error.message}
        </Alert>
      )}
      <Stack
        direction="row"
        sx={{ gap: 2, alignItems: 'center', flexWrap: 'wrap' }}
      >
        <Button
          variant="contained"
          disabled={rows.length === 0 || episodes.length < rows.length}
          loading={publish.isPending}
          onClick={() => publish.mutate()}
        >
          Publier {formatCount(rows.length, 'épisode')}
        </Button>
        <FormControlLabel
          label="Envoyer une seule notification"
          control={
            <Switch
              checked={shouldNotify}
              onChange={(_event, isChecked) => setShouldNotify(isChecked)}
            />
          }
        />
      </Stack>
      {rows.length > 0 && (
        <Typography variant="body2" color="textSecondary" sx={{ mt: 1 }}>
          {describeNextStep(series, state)}
        </Typography>
      )}
    </Box>
  );
}

/** Turns many files into episodes of `series`, through one table. */
export function EpisodeImport({
  series,
}: {
  series: SeriesRecord;
}): ReactElement {
  const state = useEpisodeImport(series.episodeCount + series.draftCount);
  const { rows } = state;
  return (
    <Card
      component="section"
      aria-label="Ajout de plusieurs épisodes"
      sx={
        rows.length === 0
          ? { borderStyle: 'dashed', borderColor: 'primary.main' }
          : undefined
      }
    >
      <DropZone onFiles={state.addFiles} />
      {rows.length > 0 && (
        <>
          <Box component="ol" sx={{ m: 0, p: 0 }}>
            {rows.map((row, index) => (
              <ImportRow key={row.id} state={state} row={row} index={index} />
            ))}
          </Box>
          <ImportFooter series={series} state={state} />
          <LeaveConfirmation hasUnsavedWork={() => !rows.every(hasFailed)} />
        </>
      )}
    </Card>
  );
}
