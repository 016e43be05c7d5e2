import { Alert, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import {
  BooleanInput,
  FormDataConsumer,
  RadioButtonGroupInput,
  required,
  TextInput,
  useRecordContext,
} from 'react-admin';
import { createChoices } from '../../components/choices';
import { ResourceForm } from '../../components/ResourceForm';
import { ROLE_LABELS, type StaffUser } from './labels';
import { ResendInvitationButton } from './ResendInvitationButton';

export function UserForm(): ReactElement {
  const user = useRecordContext<StaffUser>();
  const isSaved = user?.id !== undefined;
  return (
    <ResourceForm
      defaultValues={{ role: 'scholar' }}
      deleteButton={false}
      actions={<ResendInvitationButton />}
    >
      {isSaved ? (
        <Typography sx={{ mb: 2, fontWeight: 500 }}>
          {ROLE_LABELS[user.role]} · {user.email}
        </Typography>
      ) : (
        <>
          <RadioButtonGroupInput
            source="role"
            label="Rôle"
            choices={createChoices(ROLE_LABELS)}
          />
          <TextInput
            source="email"
            label="Adresse e-mail"
            type="email"
            validate={required()}
          />
        </>
      )}
      <TextInput source="displayName" label="Nom" validate={required()} />
      <FormDataConsumer<StaffUser>>
        {({ formData }) =>
          formData.role === 'scholar' && (
            <TextInput
              source="scholarTitle"
              label="Titre"
              helperText="Il signe ses réponses dans l’application, à la place de son nom."
              sx={{ mb: 2 }}
            />
          )
        }
      </FormDataConsumer>
      {isSaved ? (
        <BooleanInput
          source="isActive"
          label="Compte actif"
          helperText="Un compte désactivé est déconnecté et ne peut plus se connecter. Ses publications restent en ligne."
        />
      ) : (
        <Alert severity="info" sx={{ width: '100%' }}>
          Cette personne recevra un lien, valable 7&nbsp;jours, pour choisir son
          mot de passe.
        </Alert>
      )}
    </ResourceForm>
  );
}
