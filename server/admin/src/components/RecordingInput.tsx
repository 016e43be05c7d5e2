import UploadIcon from '@mui/icons-material/FileUploadOutlined';
import {
  Button,
  FormHelperText,
  LinearProgress,
  Stack,
  Typography,
} from '@mui/material';
import { useRef, type ChangeEvent, type ReactElement } from 'react';
import { FieldTitle, InputHelperText, useInput } from 'react-admin';
import { RecordingPreview } from './RecordingPreview';
import {
  useRecordingUpload,
  type Recording,
  type UploadProgress,
} from './useRecordingUpload';

const FORMATS = {
  audio: { accept: '.mp3,.m4a', name: 'MP3 ou M4A' },
  video: { accept: '.mp4', name: 'MP4' },
  any: { accept: '.mp3,.m4a,.mp4', name: 'MP3, M4A ou MP4' },
};

const FRAME_STYLE = {
  gap: 1.5,
  my: 1,
  mb: 2,
  p: 2,
  width: '100%',
  border: 1,
  borderRadius: 1,
};

interface RecordingInputProps {
  source: string;
  label: string;
  /** Accepts both types when omitted. */
  mediaType?: Recording['mediaType'];
  isRequired?: boolean;
}

function UploadProgressBar({
  fileName,
  fraction,
}: UploadProgress): ReactElement {
  const percent = Math.floor(fraction * 100);
  return (
    <div>
      <Typography variant="body2" noWrap sx={{ mb: 1 }}>
        {percent < 100 ? `Envoi · ${percent}\u00a0%` : 'Vérification'} ·{' '}
        {fileName}
      </Typography>
      <LinearProgress
        aria-label="Envoi du fichier"
        variant={percent < 100 ? 'determinate' : 'indeterminate'}
        value={percent}
        sx={{ height: 6, borderRadius: 3 }}
      />
    </div>
  );
}

/** Uploads an audio or video file at once, and holds its media id, or null. */
export function RecordingInput({
  source,
  label,
  mediaType,
  isRequired = false,
}: RecordingInputProps): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);
  const isUploadingRef = useRef(false);
  const { field, fieldState } = useInput({
    source,
    validate(id: string | null) {
      if (isUploadingRef.current) return 'Attendez la fin de l’envoi.';
      return isRequired && !id ? 'Choisissez un fichier.' : undefined;
    },
  });
  const upload = useRecordingUpload(mediaType, ({ id }) => {
    isUploadingRef.current = false;
    field.onChange(id);
  });
  const { accept, name: formatName } = FORMATS[mediaType ?? 'any'];
  const errorMessage = upload.errorMessage ?? fieldState.error?.message;

  async function uploadChosenFile({
    target,
  }: ChangeEvent<HTMLInputElement>): Promise<void> {
    const file = target.files?.[0];
    if (!file) return;
    // Choosing the same file again must fire `change`.
    target.value = '';
    isUploadingRef.current = true;
    await upload.start(file);
    isUploadingRef.current = false;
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
        accept={accept}
        aria-label={label}
        onChange={uploadChosenFile}
      />
      {upload.progress && <UploadProgressBar {...upload.progress} />}
      {!upload.progress && field.value && <RecordingPreview id={field.value} />}
      <Stack direction="row" sx={{ gap: 1 }}>
        {upload.progress ? (
          <Button ref={field.ref} size="small" onClick={upload.cancel}>
            Annuler l’envoi
          </Button>
        ) : (
          <Button
            ref={field.ref}
            variant="outlined"
            size="small"
            startIcon={<UploadIcon />}
            onClick={() => inputRef.current?.click()}
          >
            {field.value ? 'Remplacer le fichier' : 'Choisir un fichier'}
          </Button>
        )}
        {field.value && !isRequired && !upload.progress && (
          <Button
            size="small"
            color="error"
            onClick={() => field.onChange(null)}
          >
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
          helperText={`${formatName}, 1\u00a0Go au plus.`}
        />
      </FormHelperText>
    </Stack>
  );
}
