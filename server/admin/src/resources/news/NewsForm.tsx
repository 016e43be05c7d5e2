import { Box, Divider } from '@mui/material';
import type { ReactElement } from 'react';
import {
  DateInput,
  DateTimeInput,
  RadioButtonGroupInput,
  required,
  SelectInput,
  TextInput,
} from 'react-admin';
import { useWatch } from 'react-hook-form';
import { createChoices } from '../../components/choices';
import { ImageUploadInput } from '../../components/ImageUploadInput';
import { MarkdownInput } from '../../components/MarkdownInput';
import { NotificationInput } from '../../components/NotificationInput';
import { RecordingInput } from '../../components/RecordingInput';
import { ResourceForm } from '../../components/ResourceForm';
import { CollectionInputs } from './CollectionInputs';
import { CATEGORY_LABELS, STATUS_LABELS, type NewsRecord } from './labels';

const STATUS_HINTS: Record<NewsRecord['status'], string> = {
  draft: 'Visible par la rédaction seulement.',
  scheduled: 'Paraîtra dans l’application à l’heure choisie.',
  published: 'Visible dans l’application dès l’enregistrement.',
  archived: 'Retirée de l’application, et conservée ici.',
};

function toIsoDateTime(localDateTime: string): string | null {
  return localDateTime ? new Date(localDateTime).toISOString() : null;
}

function PublicationInputs(): ReactElement {
  const status = useWatch<NewsRecord, 'status'>({ name: 'status' }) ?? 'draft';
  return (
    <>
      <RadioButtonGroupInput
        source="status"
        label="État"
        choices={createChoices(STATUS_LABELS)}
        helperText={STATUS_HINTS[status]}
      />
      {status === 'scheduled' && (
        <DateTimeInput
          source="publishedAt"
          label="Date et heure de publication"
          parse={toIsoDateTime}
          validate={required()}
          sx={{ maxWidth: 320, mt: 2 }}
        />
      )}
      <DateInput
        source="pinnedUntil"
        label="À la une jusqu’au"
        helperText="Facultatif. L’actualité reste en tête jusqu’à ce jour inclus."
        sx={{ maxWidth: 320, mt: 2 }}
      />
      <NotificationInput />
    </>
  );
}

export function NewsForm(): ReactElement {
  return (
    <ResourceForm defaultValues={{ status: 'draft', category: 'general' }}>
      <Box
        sx={{
          display: 'grid',
          gridTemplateColumns: { md: '1fr 220px' },
          columnGap: 2,
          width: '100%',
        }}
      >
        <TextInput
          source="title"
          label="Titre"
          helperText="120 caractères au plus."
          validate={required()}
        />
        <SelectInput
          source="category"
          label="Catégorie"
          choices={createChoices(CATEGORY_LABELS)}
          validate={required()}
        />
      </Box>
      <MarkdownInput
        source="body"
        label="Texte"
        allowsImages
        validate={required()}
      />
      <CollectionInputs />
      <ImageUploadInput source="imageId" label="Image de couverture" />
      <RecordingInput source="mediaId" label="Enregistrement audio ou vidéo" />
      <Divider flexItem sx={{ mb: 2 }} />
      <PublicationInputs />
    </ResourceForm>
  );
}
