import { Alert, Button, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import {
  BooleanInput,
  FormDataConsumer,
  RadioButtonGroupInput,
  required,
  TextInput,
  useRecordContext,
} from 'react-admin';
import { useWatch } from 'react-hook-form';
import { Link } from 'react-router';
import { createChoices } from '../../components/choices';
import { formatCount } from '../../components/formatQuantity';
import { ResourceForm } from '../../components/ResourceForm';
import { getListPath } from '../getListPath';
import { ROLE_LABELS, type StaffUser } from './labels';
import { ResendInvitationButton } from './ResendInvitationButton';

function OpenQuestionsWarning(): ReactElement | null {
  const user = useRecordContext<StaffUser>();
  const isActive = useWatch<StaffUser, 'isActive'>({ name: 'isActive' });
  if (!user?.openQuestionCount || (isActive && !user.isInvitationPending))
    return null;
  return (
    <Alert
      severity="warning"
      sx={{ mt: 2, width: '100%' }}
      action={
        <Button
          component={Link}
          to={getListPath('questions', { status: 'assigned' })}
        >
          Voir
        </Button>
      }
    >
      Ce compte ne peut pas répondre, et détient{' '}
      {formatCount(user.openQuestionCount, 'question')} à confier à un autre
      savant.
    </Alert>
  );
}

export function UserForm(): ReactElement {
  const user = useRecordContext<StaffUser>();
  const isSaved = user?.id !== undefined;
  const isActivated = isSaved && !user.isInvitationPending;
  return (
    <ResourceForm
      defaultValues={{ role: 'scholar' }}
      deleteButton={
        !isActivated && {
          label: 'Supprimer l’invitation',
          confirmTitle: 'Supprimer cette invitation\u00a0?',
          confirmContent:
            'Son lien ne fonctionnera plus. Les questions confiées à cette personne reviendront dans «\u00a0À confier\u00a0».',
        }
      }
      actions={<ResendInvitationButton />}
    >
      {isActivated ? (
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
            helperText={
              isSaved &&
              'Si vous la corrigez, une nouvelle invitation remplace la première.'
            }
            sx={{ mb: isSaved ? 1 : 0 }}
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
      <OpenQuestionsWarning />
    </ResourceForm>
  );
}
