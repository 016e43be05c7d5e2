import { InputAdornment, Paper, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { DateInput, TextInput } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { InputRow } from '../../components/InputRow';
import type { NewsRecord } from './labels';

/** A text input, because a number input silently drops "6 000". The server reads the amount. */
function AmountInput(props: { source: string; label: string }): ReactElement {
  return (
    <TextInput
      {...props}
      slotProps={{
        htmlInput: { inputMode: 'decimal' },
        input: {
          endAdornment: <InputAdornment position="end">€</InputAdornment>,
        },
      }}
    />
  );
}

/** The fields that make an alms item a collection. */
export function CollectionInputs(): ReactElement | null {
  const category = useWatch<NewsRecord, 'category'>({ name: 'category' });
  if (category !== 'alms') return null;
  return (
    <Paper
      variant="outlined"
      role="group"
      aria-label="Collecte"
      sx={{ width: '100%', p: 2, pb: 0, mb: 2 }}
    >
      <Typography variant="subtitle2" component="p">
        Collecte
      </Typography>
      <Typography variant="body2" color="textSecondary" sx={{ mb: 2 }}>
        Facultatif. Une collecte reste à l’accueil jusqu’à son dernier jour.
        Oulfa ne reçoit aucun paiement&nbsp;: mettez à jour le montant ici.
      </Typography>
      <TextInput
        source="donationUrl"
        label="Lien de la page de don"
        placeholder="https://"
        slotProps={{ htmlInput: { inputMode: 'url' } }}
      />
      <InputRow>
        <AmountInput source="goalAmount" label="Objectif" />
        <AmountInput source="raisedAmount" label="Montant collecté" />
        <DateInput source="collectionEndDate" label="Dernier jour" />
      </InputRow>
    </Paper>
  );
}
