import { Box, FormHelperText, FormLabel, LinearProgress } from '@mui/material';
import MarkdownEditor, {
  TextAreaTextApi,
  type RefMDEditor,
} from '@uiw/react-md-editor/nohighlight';
import { useMemo, useRef, type ReactElement } from 'react';
import {
  FieldTitle,
  InputHelperText,
  useInput,
  type InputProps,
} from 'react-admin';
import { colors, FONT_FAMILY } from '../theme';
import {
  createImageCommand,
  editorComponents,
  textCommands,
} from './markdownOptions';
import { useImageUpload } from './useImageUpload';

const NO_COMMANDS: [] = [];

const editorStyle = {
  '& .w-md-editor, & .wmde-markdown': {
    '--md-editor-font-family': FONT_FAMILY,
    '--color-canvas-default': colors.surface,
    '--color-fg-default': colors.text,
    '--color-accent-fg': colors.primary,
    '--color-border-default': colors.border,
    fontFamily: FONT_FAMILY,
    fontSize: 14,
  },
  '& .w-md-editor-toolbar': { p: 0.75, background: colors.background },
  '& .w-md-editor-toolbar li > button': {
    height: 30,
    px: 0.75,
    borderRadius: '8px',
  },
  '& .w-md-editor-text': { height: '100%', lineHeight: '22px !important' },
  // A phone has no room for the preview beside the text.
  '& .w-md-editor-input': { width: { xs: '100%', sm: '50%' } },
  '& .w-md-editor-preview': { display: { xs: 'none', sm: 'block' } },
  '& .wmde-markdown p:dir(rtl)': { fontSize: 20, lineHeight: 2 },
  '& .wmde-markdown a:not([href])': { color: 'inherit' },
  '& .wmde-markdown h2': { fontSize: 18, border: 0 },
  '& .wmde-markdown blockquote': { borderColor: colors.gold },
  '& .wmde-markdown img': { borderRadius: '14px' },
};

interface MarkdownInputProps extends InputProps {
  label: string;
  height?: number;
  /** Offers image upload. The column must be in its feature's `mediaColumns` on the server. */
  allowsImages?: boolean;
}

export function MarkdownInput({
  label,
  height = 320,
  allowsImages = false,
  helperText,
  validate = [],
  ...props
}: MarkdownInputProps): ReactElement {
  const editorRef = useRef<RefMDEditor>(null);
  const fileInputRef = useRef<HTMLInputElement>(null);
  const upload = useImageUpload(({ imageUrl }) => {
    const textArea = editorRef.current?.textarea;
    if (textArea)
      new TextAreaTextApi(textArea).replaceSelection(
        `\n\n![](${imageUrl})\n\n`,
      );
  });
  const { id, field, fieldState, isRequired } = useInput({
    ...props,
    validate: [upload.validateFinished, validate].flat(),
  });
  const commands = useMemo(
    () =>
      allowsImages
        ? [
            ...textCommands,
            createImageCommand(() => fileInputRef.current?.click()),
          ]
        : textCommands,
    [allowsImages],
  );
  const errorMessage = upload.errorMessage ?? fieldState.error?.message;
  const hasError = Boolean(errorMessage);

  return (
    <Box data-color-mode="light" sx={{ width: '100%', mb: 1, ...editorStyle }}>
      <FormLabel htmlFor={id} error={hasError} sx={{ fontSize: 13, ml: 1.75 }}>
        <FieldTitle label={label} isRequired={isRequired} />
      </FormLabel>
      <Box
        sx={{
          mt: 0.5,
          border: 1,
          borderColor: hasError ? 'error.main' : 'action.disabled',
          borderRadius: 1,
          overflow: 'hidden',
          '&:focus-within': { borderColor: 'primary.main' },
        }}
      >
        <MarkdownEditor
          ref={editorRef}
          value={field.value}
          onChange={field.onChange}
          height={height}
          commands={commands}
          extraCommands={NO_COMMANDS}
          components={editorComponents}
          highlightEnable={false}
          defaultTabEnable
          textareaProps={{
            id,
            spellCheck: true,
            'aria-invalid': hasError,
            'aria-describedby': `${id}-help`,
          }}
        />
        {upload.isUploading && <LinearProgress aria-label="Envoi de l’image" />}
      </Box>
      {allowsImages && (
        <input
          ref={fileInputRef}
          aria-label="Image à insérer"
          {...upload.inputProps}
        />
      )}
      <FormHelperText id={`${id}-help`} error={hasError} sx={{ mx: 1.75 }}>
        <InputHelperText error={errorMessage} helperText={helperText} />
      </FormHelperText>
    </Box>
  );
}
