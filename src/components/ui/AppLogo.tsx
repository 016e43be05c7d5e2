import type { ReactElement } from 'react';
import { Cover } from './Cover';

export function AppLogo({ size }: { size: number }): ReactElement {
  return (
    <Cover
      tint="green"
      icon="star-crescent"
      height={size}
      radius={size * 0.26}
    />
  );
}
