import { Box } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import {
  required,
  SelectInput,
  TextInput,
  useFieldValue,
  type TextInputProps,
} from 'react-admin';
import type { Schemas } from '../../api/client';
import { createChoices } from '../../components/choices';
import { RecordingInput } from '../../components/RecordingInput';
import { StatusChip } from '../../components/StatusChip';
import { ARABIC_FONT_FAMILY } from '../../theme';

export const ARABIC_STYLE = {
  fontFamily: ARABIC_FONT_FAMILY,
  fontSize: 24,
  lineHeight: 1.9,
};

const ICON_LABELS: Record<Schemas['TopicIcon'], string> = {
  airplane: 'Avion',
  'compass-outline': 'Boussole',
  'heart-outline': 'Cœur',
  'weather-sunset-down': 'Coucher du soleil',
  'silverware-fork-knife': 'Couverts',
  'moon-waning-crescent': 'Croissant',
  'cube-outline': 'Cube',
  'star-four-points-outline': 'Étoile',
  'human-male-female-child': 'Famille',
  'flower-outline': 'Fleur',
  'water-outline': 'Goutte d’eau',
  'account-group-outline': 'Groupe',
  'weather-sunset-up': 'Lever du soleil',
  'book-open-page-variant-outline': 'Livre',
  'hand-heart-outline': 'Main et cœur',
  'home-outline': 'Maison',
  mosque: 'Mosquée',
  'weather-night': 'Nuit',
  'sign-direction': 'Panneau',
  'weather-pouring': 'Pluie',
  alarm: 'Réveil',
  'medical-bag': 'Trousse de soins',
};

export function RequiredInput(props: TextInputProps): ReactElement {
  return <TextInput validate={required()} {...props} />;
}

export function ArabicInput(props: TextInputProps): ReactElement {
  return (
    <RequiredInput
      slotProps={{ htmlInput: { dir: 'rtl', lang: 'ar', style: ARABIC_STYLE } }}
      {...props}
    />
  );
}

export function IconInput(): ReactElement {
  return (
    <SelectInput
      source="icon"
      label="Icône"
      choices={createChoices(ICON_LABELS)}
      validate={required()}
    />
  );
}

export function AudioInput(): ReactElement {
  return <RecordingInput source="audioId" label="Audio" mediaType="audio" />;
}

/** Puts its inputs side by side on a wide screen. */
export function InputRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Box
      sx={{
        display: 'grid',
        gridAutoFlow: { md: 'column' },
        gridAutoColumns: '1fr',
        alignItems: 'start',
        columnGap: 2,
        width: '100%',
      }}
    >
      {children}
    </Box>
  );
}

export function ArabicField({ source }: { source: string }): ReactElement {
  return (
    <span dir="rtl" lang="ar" style={{ ...ARABIC_STYLE, whiteSpace: 'nowrap' }}>
      {useFieldValue({ source })}
    </span>
  );
}

export function AudioField(): ReactElement {
  return useFieldValue({ source: 'audioId' }) ? (
    <StatusChip label="Avec audio" tone="positive" />
  ) : (
    <StatusChip label="Sans audio" tone="neutral" />
  );
}
