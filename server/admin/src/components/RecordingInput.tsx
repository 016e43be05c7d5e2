import UploadIcon from '@mui/icons-material/FileUploadOutlined';
import { Button, FormHelperText, Stack, Typography } from '@mui/material';
import { useRef, type ChangeEvent, type ReactElement } from 'react';
import { FieldTitle, InputHelperText } from 'react-admin';
import { RecordingPreview } from './recordings/RecordingPreview';
import { UploadProgress } from './recordings/RecordingStatus';
import { ACCEPTED_FILES } from './recordings/uploadRecording';
import {
  useRecordingField,
  type RecordingFieldOptions,
} from './recordings/useRecordingField';

const FRAME_STYLE = {
  gap: 1.5,
  my: 1,
  mb: 2,
  p: 2,
  width: '100%',
  border: 1,
  borderRadius: 1,
};

function getHint(
  { isRecitation, canSaveWhileConverting }: RecordingFieldOptions,
  isConverting: boolean,
): string {
  if (isConverting) {
    return canSaveWhileConverting
      ? 'Vous pouvez enregistrer\u00a0: ce fichier paraîtra dans l’application une fois converti.'
      : 'Gardez cette page ouverte jusqu’à la fin de la conversion.';
  }
  return `Tout format courant, 1\u00a0Go au plus. ${isRecitation ? 'Le son n’est pas retouché.' : 'Le serveur le convertit pour les téléphones.'}`;
}

/** Uploads an audio or video file at once, follows its conversion, and holds its media id, or null. */
export function RecordingInput({
  label,
  ...options
}: RecordingFieldOptions & { label: string }): ReactElement {
  const { mediaType, isRequired = false } = options;
  const inputRef = useRef<HTMLInputElement>(null);
  const {
    id,
    focusRef,
    uploadFraction,
    isConverting,
    canCancel,
    errorMessage,
    upload,
    cancel,
    clear,
  } = useRecordingField(options);
  const isBusy = uploadFraction !== null || (isConverting && canCancel);

  function uploadChosenFile({ target }: ChangeEvent<HTMLInputElement>): void {
    const file = target.files?.[0];
    if (file) void upload(file);
    // Choosing the same file again must fire `change`.
    target.value = '';
  }

  return (
    <Stack
      role="group"
      aria-label={label}
      sx={{
        ...FRAME_STYLE,
        borderColor: errorMessage ? 'error.main' : 'divider',
      }}
    >
      <Typography variant="subtitle2" component="p">
        <FieldTitle label={label} isRequired={isRequired} />
      </Typography>
      <input
        ref={inputRef}
        type="file"
        hidden
        accept={
          mediaType
            ? ACCEPTED_FILES[mediaType]
            : Object.values(ACCEPTED_FILES).join()
        }
        aria-label={label}
        onChange={uploadChosenFile}
      />
      {uploadFraction === null ? (
        id && <RecordingPreview id={id} />
      ) : (
        <UploadProgress fraction={uploadFraction} />
      )}
      <Stack direction="row" sx={{ gap: 1, flexWrap: 'wrap' }}>
        {!isBusy && (
          <Button
            ref={focusRef}
            variant="outlined"
            size="small"
            startIcon={<UploadIcon />}
            onClick={() => inputRef.current?.click()}
          >
            {id ? 'Remplacer le fichier' : 'Choisir un fichier'}
          </Button>
        )}
        {canCancel && (
          <Button
            ref={isBusy ? focusRef : undefined}
            size="small"
            onClick={cancel}
          >
            Annuler l’envoi
          </Button>
        )}
        {id && !isRequired && !canCancel && (
          <Button size="small" color="error" onClick={clear}>
            Retirer
          </Button>
        )}
      </Stack>
      <FormHelperText
        error={Boolean(errorMessage)}
        role={errorMessage && 'alert'}
        sx={{ m: 0 }}
      >
        <InputHelperText
          error={errorMessage}
          helperText={getHint(options, isConverting)}
        />
      </FormHelperText>
    </Stack>
  );
}
