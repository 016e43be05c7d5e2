import type { TintName } from '../theme';

const TINT_CYCLE = ['green', 'gold', 'blue', 'clay', 'plum'] as const;

/** Gives neighbouring rows different tints. */
export function getTintByIndex(index: number): TintName {
  return TINT_CYCLE[index % TINT_CYCLE.length] ?? 'green';
}
