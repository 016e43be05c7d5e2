import type { Schemas } from '../domain/api/schemas';
import {
  createPersistedStore,
  type PersistedStore,
  type StoreContext,
} from './createPersistedStore';

export type ProcedureCountryCode = Schemas['ProcedureStep']['countryCode'];

interface ProcedureSettingsState {
  /** Null until the user chooses a country for the death procedures. */
  countryCode: ProcedureCountryCode | null;
}

export function createProcedureSettingsStore(
  context: StoreContext,
): PersistedStore<ProcedureSettingsState> {
  return createPersistedStore<ProcedureSettingsState>(context, {
    name: 'procedureSettings',
    version: 1,
    initialState: { countryCode: null },
    validators: {
      countryCode: (code) => code === null || typeof code === 'string',
    },
  });
}
