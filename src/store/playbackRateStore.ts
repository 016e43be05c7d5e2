import type { RateCategory } from '../domain/player/playbackRules';
import {
  createPersistedStore,
  type PersistedStore,
  type StoreContext,
} from './createPersistedStore';

export type RateStore = PersistedStore<Record<RateCategory, number>>;

export function createRateStore(context: StoreContext): RateStore {
  return createPersistedStore(context, {
    name: 'playbackRates',
    version: 1,
    initialState: { speech: 1, recitation: 1 },
  });
}
