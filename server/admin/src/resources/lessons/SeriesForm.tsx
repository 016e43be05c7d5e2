import { Box, Divider, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import {
  RadioButtonGroupInput,
  required,
  SelectInput,
  TextInput,
} from 'react-admin';
import { useWatch } from 'react-hook-form';
import { createChoices } from '../../components/choices';
import { ImageUploadInput } from '../../components/ImageUploadInput';
import { ResourceForm } from '../../components/ResourceForm';
import { ARABIC_FONT_FAMILY } from '../../theme';
import {
  SERIES_STATUS_LABELS,
  TEACHER_ROLE_LABELS,
  TINT_LABELS,
  type SeriesRecord,
} from './labels';
import { SeriesCover } from './SeriesCover';

const TWO_COLUMN_STYLE = {
  display: 'grid',
  gridTemplateColumns: { md: '220px 1fr' },
  columnGap: 2,
  width: '100%',
};

function CoverInputs(): ReactElement {
  const { tint = 'green', coverWord = null } = useWatch<SeriesRecord>();
  return (
    <>
      <Typography variant="h6" component="h2" sx={{ mb: 1 }}>
        Couverture
      </Typography>
      <Stack direction="row" sx={{ gap: 2, width: '100%' }}>
        <SeriesCover series={{ tint, coverWord, coverId: null }} size={72} />
        <Box sx={TWO_COLUMN_STYLE}>
          <SelectInput
            source="tint"
            label="Couleur"
            choices={createChoices(TINT_LABELS)}
            validate={required()}
          />
          <TextInput
            source="coverWord"
            label="Mot en arabe"
            helperText="Un mot court, écrit au centre de la couverture."
            slotProps={{ htmlInput: { dir: 'rtl', lang: 'ar' } }}
            sx={{ '& input': { fontFamily: ARABIC_FONT_FAMILY } }}
          />
        </Box>
      </Stack>
      <ImageUploadInput source="coverId" label="Image, à la place du motif" />
    </>
  );
}

export function SeriesForm(): ReactElement {
  return (
    <ResourceForm
      defaultValues={{ status: 'draft', teacherRole: 'imam', tint: 'green' }}
      deleteButton={{
        confirmTitle: 'Supprimer cette série\u00a0?',
        confirmContent:
          'Tous ses épisodes et leurs fichiers seront supprimés définitivement.',
      }}
    >
      <TextInput source="title" label="Titre" validate={required()} />
      <TextInput
        source="description"
        label="Description"
        multiline
        minRows={3}
        validate={required()}
      />
      <Box sx={TWO_COLUMN_STYLE}>
        <SelectInput
          source="teacherRole"
          label="Rôle de l’enseignant"
          choices={createChoices(TEACHER_ROLE_LABELS)}
          validate={required()}
        />
        <TextInput
          source="teacherTitle"
          label="Qualité de l’enseignant"
          helperText={'Par exemple\u00a0: Diplômé en jurisprudence.'}
          validate={required()}
        />
      </Box>
      <Divider flexItem sx={{ my: 2 }} />
      <CoverInputs />
      <Divider flexItem sx={{ mb: 2 }} />
      <RadioButtonGroupInput
        source="status"
        label="État"
        choices={createChoices(SERIES_STATUS_LABELS)}
        helperText="Une série publiée paraît dans l’application avec son premier épisode publié."
      />
    </ResourceForm>
  );
}
