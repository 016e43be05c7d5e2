import type { ReactElement } from 'react';
import { colors } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Star } from './Star';

interface MedallionProps {
  icon: IconName;
  size?: number;
}

export function Medallion({ icon, size = 104 }: MedallionProps): ReactElement {
  return (
    <Star size={size} fill={colors.primaryTintStrong}>
      <Star size={size * 0.8} fill={colors.surface} stroke={colors.gold}>
        <Icon name={icon} size={size * 0.32} color={colors.primary} />
      </Star>
    </Star>
  );
}
