import RemoveIcon from '@mui/icons-material/Close';
import {
  Box,
  Button,
  IconButton,
  Stack,
  TextField,
  Typography,
} from '@mui/material';
import type { ReactElement } from 'react';
import { PositionControls } from '../../../components/PositionControls';
import {
  FailureText,
  RecordingStatus,
  UploadProgress,
} from '../../../components/recordings/RecordingStatus';
import {
  hasFailed,
  type EpisodeImportState,
  type ImportedFile,
} from './useEpisodeImport';

function FileStatus({
  row: { uploadError, recording, uploadFraction },
}: {
  row: ImportedFile;
}): ReactElement {
  if (uploadError) return <FailureText message={uploadError} />;
  if (recording) return <RecordingStatus recording={recording} />;
  if (uploadFraction !== undefined)
    return <UploadProgress fraction={uploadFraction} />;
  return (
    <Typography variant="body2" color="textSecondary">
      En attente d’envoi
    </Typography>
  );
}

interface ImportRowProps {
  state: EpisodeImportState;
  row: ImportedFile;
  index: number;
}

export function ImportRow({ state, row, index }: ImportRowProps): ReactElement {
  const { name } = row.file;
  const isTitleMissing = row.title.trim() === '';
  return (
    <Stack
      component="li"
      direction="row"
      sx={{
        px: 2,
        py: 1,
        columnGap: 2,
        alignItems: 'center',
        flexWrap: 'wrap',
        borderTop: 1,
        borderColor: 'divider',
      }}
    >
      <PositionControls
        title={name}
        index={index}
        total={state.rows.length}
        onMove={(targetIndex) => state.moveRow(index, targetIndex)}
      />
      <TextField
        value={row.title}
        onChange={({ target }) => state.setTitle(row.id, target.value)}
        error={isTitleMissing}
        helperText={isTitleMissing ? 'Donnez un titre à cet épisode.' : name}
        slotProps={{
          htmlInput: {
            'aria-label': `Titre de ${name}`,
            maxLength: 120,
            dir: 'auto',
          },
          formHelperText: { sx: { overflowWrap: 'anywhere' } },
        }}
        sx={{ flex: '3 1 240px' }}
      />
      <Stack
        direction="row"
        sx={{ flex: '2 1 260px', gap: 1, alignItems: 'center' }}
      >
        <Box sx={{ flex: 1 }}>
          <FileStatus row={row} />
        </Box>
        {hasFailed(row) && (
          <Button size="small" onClick={() => state.retryUpload(row)}>
            Réessayer
          </Button>
        )}
        <IconButton
          aria-label={`Retirer ${name}`}
          onClick={() => state.cancelRow(row)}
        >
          <RemoveIcon fontSize="small" />
        </IconButton>
      </Stack>
    </Stack>
  );
}
