import { Alert, Box, Typography } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { TextInput, useWrappedSource } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { callApi } from '../../api/client';
import { colors } from '../../theme';
import { ARABIC_STYLE, ArabicInput } from '../reference/fields';

/** Reads a field of the item, or of the step when it is used inside the steps' iterator. */
function useFieldText(source: string): string {
  return useWatch({ name: useWrappedSource(source) })?.trim() ?? '';
}

function PassagePreview({
  reference,
}: {
  reference: string;
}): ReactElement | null {
  const { data: passage, error } = useQuery({
    queryKey: ['guide-passage', reference],
    queryFn: () =>
      callApi('get', '/staff/guide-passage', { query: { reference } }),
    staleTime: Infinity,
    retry: false,
  });
  if (error) {
    return (
      <Alert severity="info" role="status" sx={{ mb: 2 }}>
        {error.message}
      </Alert>
    );
  }
  if (!passage) return null;
  return (
    <Box
      sx={{
        width: '100%',
        mb: 2,
        p: 2,
        borderRadius: 1,
        bgcolor: colors.goldTint,
        textAlign: 'center',
      }}
    >
      <Typography lang="ar" dir="rtl" sx={ARABIC_STYLE}>
        {passage.textAr}
      </Typography>
      <Typography>{passage.textFr}</Typography>
    </Box>
  );
}

/** Verses by reference, or an Arabic text with its translation. */
export function QuotationInputs({
  hasSource = false,
}: {
  hasSource?: boolean;
}): ReactElement {
  const reference = useFieldText('verseReference');
  const hasOwnText = [useFieldText('textAr'), useFieldText('textFr')].some(
    Boolean,
  );
  return (
    <>
      <TextInput
        source="verseReference"
        label="Versets du Coran"
        helperText={
          'Par exemple 2:255 ou 112:1-4. Pour un autre texte, laissez ce champ vide.'
        }
      />
      {reference && <PassagePreview reference={reference} />}
      {(!reference || hasOwnText) && (
        <>
          <ArabicInput
            source="textAr"
            label="Texte arabe"
            multiline
            validate={undefined}
          />
          <TextInput source="textFr" label="Traduction" multiline />
          {hasSource && (
            <TextInput
              source="source"
              label="Source"
              helperText={'Par exemple «\u00a0Rapporté par Muslim\u00a0».'}
            />
          )}
        </>
      )}
    </>
  );
}
