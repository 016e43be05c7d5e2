import type { TintName } from '../../theme';
import type { Schemas } from '../api/schemas';

type Occasion = Schemas['Occasion'];

const GROUP_TINTS = {
  daily: 'green',
  worship: 'green',
  life: 'blue',
  hardship: 'plum',
} as const;

/** An icon that shows a time of day takes the colour of that sky. */
const ICON_TINTS: Partial<Record<Occasion['icon'], TintName>> = {
  'weather-sunset-up': 'gold',
  'weather-sunset-down': 'clay',
  'weather-night': 'blue',
};

export function getOccasionTint({ icon, group }: Occasion): TintName {
  return ICON_TINTS[icon] ?? GROUP_TINTS[group];
}
