import type { ReactElement } from 'react';
import { TextInput, useWrappedSource } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { PassagePreview } from '../../components/PassagePreview';
import { ArabicInput } from '../../components/textInputs';

/** Reads a field of the item, or of the step when it is used inside the steps' iterator. */
function useFieldText(source: string): string {
  return useWatch({ name: useWrappedSource(source) })?.trim() ?? '';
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
