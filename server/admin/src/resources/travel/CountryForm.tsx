import { Stack } from '@mui/material';
import type { ReactElement } from 'react';
import {
  ArrayInput,
  required,
  SimpleFormIterator,
  TextInput,
} from 'react-admin';
import { MarkdownInput } from '../../components/MarkdownInput';
import { ResourceForm } from '../../components/ResourceForm';

export function CountryForm(): ReactElement {
  return (
    <ResourceForm>
      <Stack direction={{ md: 'row' }} sx={{ columnGap: 2, width: '100%' }}>
        <TextInput source="name" label="Pays" validate={required()} />
        <TextInput source="nameAr" label="Nom en arabe" />
        <TextInput
          source="code"
          label="Code du pays"
          helperText="Deux lettres, comme MA."
          validate={required()}
        />
      </Stack>
      <TextInput source="summary" label="En bref" validate={required()} />
      <TextInput
        source="passports"
        label="Passeports concernés"
        validate={required()}
      />
      <ArrayInput source="documents" label="Documents" validate={required()}>
        <SimpleFormIterator inline disableClear>
          <TextInput source="title" label="Document" validate={required()} />
          <TextInput source="note" label="Précision" multiline />
        </SimpleFormIterator>
      </ArrayInput>
      <MarkdownInput source="notes" label="Notes" />
      <ArrayInput source="links" label="Liens officiels">
        <SimpleFormIterator inline disableClear>
          <TextInput source="label" label="Intitulé" validate={required()} />
          <TextInput source="url" label="Adresse" validate={required()} />
        </SimpleFormIterator>
      </ArrayInput>
    </ResourceForm>
  );
}
