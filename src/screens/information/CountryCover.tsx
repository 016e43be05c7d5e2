import type { ReactElement } from 'react';
import { Cover } from '../../components/ui';
import type { TravelCountry } from '../../services/queries/informationQueries';
import { tints, type TintName } from '../../theme';

const TINT_NAMES = Object.keys(tints) as TintName[];

interface CountryCoverProps {
  country: TravelCountry;
  size: number;
}

export function CountryCover({
  country: { code, nameAr },
  size,
}: CountryCoverProps): ReactElement {
  const tintIndex = parseInt(code, 36) % TINT_NAMES.length;
  return (
    <Cover
      tint={TINT_NAMES[tintIndex] ?? 'blue'}
      icon="airplane"
      arabicWord={nameAr ?? undefined}
      height={size}
    />
  );
}
