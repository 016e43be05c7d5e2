import { Chip } from '@mui/material';
import type { ReactElement } from 'react';
import { colors } from '../theme';

const TONES = {
  neutral: { bgcolor: colors.mutedSurface, color: colors.secondaryText },
  positive: { bgcolor: colors.primaryTint, color: colors.primary },
  pending: { bgcolor: colors.goldTint, color: colors.goldText },
  negative: { bgcolor: colors.errorTint, color: colors.error },
};

export interface StatusChipProps {
  label: string;
  tone: keyof typeof TONES;
}

export function StatusChip({ label, tone }: StatusChipProps): ReactElement {
  return (
    <Chip size="small" label={label} sx={{ ...TONES[tone], fontWeight: 500 }} />
  );
}
