import { Box, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import {
  RadioButtonGroupInput,
  required,
  SelectInput,
  TextInput,
} from 'react-admin';
import { useWatch } from 'react-hook-form';
import { createChoices } from '../../components/choices';
import { MarkdownInput } from '../../components/MarkdownInput';
import { PUBLICATION_LABELS } from '../../components/PublicationChip';
import { RecordingInput } from '../../components/RecordingInput';
import { ResourceForm } from '../../components/ResourceForm';
import { TOPIC_LABELS, TYPE_LABELS, type GuideRecord } from './labels';
import { QuotationInputs } from './QuotationInputs';
import { StepsInput } from './StepsInput';

function useItemType(): GuideRecord['type'] {
  return useWatch<GuideRecord, 'type'>({ name: 'type' }) ?? 'reminder';
}

function TypeHeading(): ReactElement {
  return (
    <Typography variant="h6" component="h2" sx={{ mb: 1 }}>
      {TYPE_LABELS[useItemType()].name}
    </Typography>
  );
}

function TypeInputs(): ReactElement {
  const type = useItemType();
  if (type === 'reminder') {
    return (
      <>
        <QuotationInputs hasSource />
        <MarkdownInput source="body" label="À méditer" height={200} />
      </>
    );
  }
  if (type === 'illustrated') {
    return (
      <>
        <MarkdownInput source="body" label="Introduction" height={200} />
        <StepsInput />
      </>
    );
  }
  return (
    <>
      <RecordingInput
        source="mediaId"
        label="Fichier"
        mediaType={type}
        isRequired
      />
      <MarkdownInput source="body" label="Résumé" allowsImages />
    </>
  );
}

/** The type comes from the list's create button, and never changes. */
export function GuideForm(): ReactElement {
  return (
    <ResourceForm defaultValues={{ type: 'reminder', status: 'draft' }}>
      <TypeHeading />
      <Box sx={{ display: 'flex', gap: 2, width: '100%' }}>
        <TextInput source="title" label="Titre" validate={required()} />
        <SelectInput
          source="topic"
          label="Thème"
          choices={createChoices(TOPIC_LABELS)}
          validate={required()}
          sx={{ maxWidth: 220 }}
        />
      </Box>
      <TypeInputs />
      <RadioButtonGroupInput
        source="status"
        label="État"
        choices={createChoices(PUBLICATION_LABELS)}
        helperText="Un brouillon n’apparaît pas dans l’application."
      />
    </ResourceForm>
  );
}
