import AddIcon from '@mui/icons-material/Add';
import { Box, Button, Typography } from '@mui/material';
import { useState, type ReactElement } from 'react';
import {
  ArrayInput,
  required,
  SimpleFormIterator,
  TextInput,
  useSimpleFormIterator,
  useSimpleFormIteratorItem,
} from 'react-admin';
import { useWatch } from 'react-hook-form';
import { ImageUploadInput } from '../../components/ImageUploadInput';
import { RecordingInput } from '../../components/RecordingInput';
import type { GuideRecord } from './labels';
import { QuotationInputs } from './QuotationInputs';

type Step = GuideRecord['steps'][number];

/** Without explicit values, the form refills a new row from the saved step at that index. */
const EMPTY_STEP: Record<keyof Step, null> = {
  imageId: null,
  title: null,
  caption: null,
  verseReference: null,
  textAr: null,
  textFr: null,
  transliteration: null,
  audioId: null,
};

function WordsInputs({ index }: { index: number }): ReactElement {
  const step: Partial<Step> = useWatch({ name: `steps.${index}` }) ?? {};
  const hasWords = Boolean(
    step.verseReference ||
    step.textAr ||
    step.textFr ||
    step.transliteration ||
    step.audioId,
  );
  const [isExpanded, setIsExpanded] = useState(hasWords);
  if (!isExpanded && !hasWords) {
    return (
      <Button size="small" onClick={() => setIsExpanded(true)}>
        Ajouter des paroles à dire
      </Button>
    );
  }
  return (
    <>
      <Typography variant="subtitle2" component="p">
        Paroles à dire
      </Typography>
      <QuotationInputs />
      <TextInput source="transliteration" label="Prononciation" multiline />
      <RecordingInput
        source="audioId"
        label="Audio des paroles"
        mediaType="audio"
        isRecitation
      />
    </>
  );
}

function StepInputs(): ReactElement {
  const { index } = useSimpleFormIteratorItem();
  return (
    <Box
      role="group"
      aria-label={`Étape ${index + 1}`}
      sx={{ width: '100%', py: 2 }}
    >
      <Typography variant="subtitle1" component="h3" color="primary">
        Étape {index + 1}
      </Typography>
      <ImageUploadInput
        source="imageId"
        label="Image"
        helperText={'JPG, PNG ou WebP, de préférence 1\u00a0200 × 900 pixels.'}
        validate={required()}
      />
      <TextInput
        source="title"
        label="Titre de l’étape"
        validate={required()}
      />
      <TextInput
        source="caption"
        label="Légende"
        multiline
        validate={required()}
      />
      <WordsInputs index={index} />
    </Box>
  );
}

function AddStepButton(): ReactElement {
  const { add } = useSimpleFormIterator();
  return (
    <Button
      variant="outlined"
      startIcon={<AddIcon />}
      onClick={() => add(EMPTY_STEP)}
      sx={{ mt: 2 }}
    >
      Ajouter une étape
    </Button>
  );
}

export function StepsInput(): ReactElement {
  return (
    <ArrayInput source="steps" label={false} sx={{ mb: 2 }}>
      <SimpleFormIterator
        disableClear
        addButton={<AddStepButton />}
        sx={{
          '& .RaSimpleFormIterator-action': { visibility: 'visible', mt: 2 },
        }}
      >
        <StepInputs />
      </SimpleFormIterator>
    </ArrayInput>
  );
}
