import { Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { NumberInput, required, SelectInput, TextInput } from 'react-admin';
import { MarkdownInput } from '../../components/MarkdownInput';
import { ResourceForm } from '../../components/ResourceForm';
import { HIJRI_MONTH_NAMES } from '../../../../src/features/calendar/hijriMonthNames';

const MONTH_CHOICES = HIJRI_MONTH_NAMES.map((name, index) => ({
  id: index + 1,
  name,
}));

export function CalendarEventForm(): ReactElement {
  return (
    <ResourceForm defaultValues={{ dayCount: 1 }}>
      <TextInput source="title" label="Titre" validate={required()} />
      <Stack
        direction={{ xs: 'column', md: 'row' }}
        sx={{ gap: 2, width: '100%', mb: 2 }}
      >
        <NumberInput
          source="hijriDay"
          label="Jour"
          min={1}
          max={30}
          validate={required()}
          helperText="Le 30 devient le 29 dans un mois de 29 jours."
        />
        <SelectInput
          source="hijriMonth"
          label="Mois hégirien"
          choices={MONTH_CHOICES}
          validate={required()}
          helperText="L’événement revient chaque année."
        />
        <NumberInput
          source="dayCount"
          label="Durée en jours"
          min={1}
          max={30}
          validate={required()}
          helperText="Jusqu’à la fin du mois au plus."
        />
      </Stack>
      <MarkdownInput
        source="description"
        label="Description"
        validate={required()}
      />
    </ResourceForm>
  );
}
