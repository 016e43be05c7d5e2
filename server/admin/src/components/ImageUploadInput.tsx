import UploadIcon from '@mui/icons-material/FileUploadOutlined';
import { Box, Button, FormHelperText, Stack, Typography } from '@mui/material';
import { useRef, type ReactElement } from 'react';
import {
  FieldTitle,
  InputHelperText,
  useInput,
  type InputProps,
} from 'react-admin';
import { ImageThumbnail } from './ImageThumbnail';
import { useImageUpload } from './useImageUpload';

/** Uploads an image at once, and holds its media id, or null. */
export function ImageUploadInput({
  label,
  helperText = 'JPG, PNG ou WebP, 20\u00a0Mo au plus.',
  validate = [],
  ...props
}: InputProps & { label: string }): ReactElement {
  const upload = useImageUpload(({ id }) => field.onChange(id));
  const { field, fieldState, isRequired } = useInput({
    ...props,
    validate: [upload.validateFinished, validate].flat(),
  });
  const inputRef = useRef<HTMLInputElement>(null);
  const errorMessage = upload.errorMessage ?? fieldState.error?.message;

  return (
    <Stack
      direction="row"
      role="group"
      aria-label={label}
      sx={{ gap: 2, my: 1, mb: 2, alignItems: 'center', flexWrap: 'wrap' }}
    >
      <ImageThumbnail
        imageId={field.value}
        width={160}
        height={96}
        alt={label}
      />
      <Box>
        <Typography variant="subtitle2" component="p" sx={{ mb: 0.5 }}>
          <FieldTitle label={label} isRequired={isRequired} />
        </Typography>
        <input ref={inputRef} aria-label={label} {...upload.inputProps} />
        <Button
          ref={field.ref}
          variant="outlined"
          size="small"
          startIcon={<UploadIcon />}
          loading={upload.isUploading}
          onClick={() => inputRef.current?.click()}
        >
          {field.value ? 'Remplacer l’image' : 'Choisir une image'}
        </Button>
        {field.value && (
          <Button
            size="small"
            color="error"
            sx={{ ml: 1 }}
            onClick={() => field.onChange(null)}
          >
            Retirer
          </Button>
        )}
        <FormHelperText
          error={Boolean(errorMessage)}
          role={errorMessage && 'alert'}
        >
          <InputHelperText error={errorMessage} helperText={helperText} />
        </FormHelperText>
      </Box>
    </Stack>
  );
}
