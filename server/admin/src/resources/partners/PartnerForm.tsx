import type { ReactElement } from 'react';
import { BooleanInput, required, SelectInput, TextInput } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { createChoices } from '../../components/choices';
import { ImageUploadInput } from '../../components/ImageUploadInput';
import { InputRow } from '../../components/InputRow';
import { ResourceForm } from '../../components/ResourceForm';
import { COUNTRY_LABELS } from '../procedures/labels';
import { KIND_LABELS } from './labels';

function CountryInput(): ReactElement | null {
  if (useWatch({ name: 'kind' }) !== 'funeral') return null;
  return (
    <SelectInput
      source="countryCode"
      label="Pays"
      helperText="Les démarches de ce pays mènent à ce partenaire."
      choices={createChoices(COUNTRY_LABELS)}
      validate={required()}
    />
  );
}

export function PartnerForm(): ReactElement {
  return (
    <ResourceForm>
      <InputRow>
        <TextInput source="name" label="Nom" validate={required()} />
        <SelectInput
          source="kind"
          label="Activité"
          choices={createChoices(KIND_LABELS)}
          validate={required()}
        />
        <CountryInput />
      </InputRow>
      <TextInput
        source="summary"
        label="Résumé"
        helperText="Quelques mots, affichés sous le nom."
        validate={required()}
      />
      <TextInput
        source="description"
        label="Présentation"
        multiline
        minRows={3}
        validate={required()}
      />
      <TextInput
        source="services"
        label="Services"
        helperText="Un service par ligne."
        multiline
        minRows={3}
        format={(services?: string[]) => services?.join('\n') ?? ''}
        parse={(text: string) => text.split('\n')}
      />
      <InputRow>
        <TextInput
          source="email"
          type="email"
          label="Adresse e-mail"
          helperText="Reçoit les demandes. Visible dans l’application."
          validate={required()}
        />
        <TextInput source="phone" type="tel" label="Téléphone" />
        <TextInput source="websiteUrl" type="url" label="Site internet" />
      </InputRow>
      <ImageUploadInput source="logoId" label="Logo" />
      <BooleanInput
        source="isPublished"
        label="Visible dans l’application"
        helperText="Un partenaire masqué ne reçoit plus de demandes."
        defaultValue={true}
      />
    </ResourceForm>
  );
}
