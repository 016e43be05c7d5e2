import type { ReactElement } from 'react';
import {
  ArrayInput,
  BooleanInput,
  required,
  SelectInput,
  SimpleFormIterator,
  TextInput,
} from 'react-admin';
import { createChoices } from '../../components/choices';
import { MarkdownInput } from '../../components/MarkdownInput';
import { ResourceForm } from '../../components/ResourceForm';
import { COUNTRY_LABELS } from './labels';

export function StepForm(): ReactElement {
  return (
    <ResourceForm>
      <SelectInput
        source="countryCode"
        label="Pays"
        choices={createChoices(COUNTRY_LABELS)}
        validate={required()}
      />
      <TextInput source="title" label="Titre" validate={required()} />
      <MarkdownInput source="body" label="Texte" validate={required()} />
      <TextInput
        source="phone"
        label="Numéro principal"
        helperText="Affiché comme un grand bouton d’appel."
      />
      <ArrayInput source="otherPhones" label="Autres numéros">
        <SimpleFormIterator inline disableClear>
          <TextInput source="label" label="Service" validate={required()} />
          <TextInput source="number" label="Numéro" validate={required()} />
          <BooleanInput
            source="isSmsOnly"
            label="Par SMS"
            sx={{ minWidth: 130, pt: 1 }}
          />
        </SimpleFormIterator>
      </ArrayInput>
    </ResourceForm>
  );
}
