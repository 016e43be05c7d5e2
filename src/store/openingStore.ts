import type { Schemas } from '../domain/api/schemas';
import {
  createPersistedStore,
  type PersistedStore,
  type StoreContext,
} from './createPersistedStore';

export type Opening = Schemas['Opening'];

interface OpeningState {
  unsentOpenings: Opening[];
}

export function createOpeningStore(
  context: StoreContext,
): PersistedStore<OpeningState> {
  return createPersistedStore<OpeningState>(context, {
    name: 'openings',
    version: 1,
    initialState: { unsentOpenings: [] },
    validators: {
      unsentOpenings: (openings) =>
        openings.every((opening) => typeof opening?.id === 'string'),
    },
  });
}
