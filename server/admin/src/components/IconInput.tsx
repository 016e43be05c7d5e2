import type { ReactElement } from 'react';
import { required, SelectInput } from 'react-admin';
import type { Schemas } from '../api/client';
import { createChoices } from './choices';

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
