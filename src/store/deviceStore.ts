import uuid from 'react-native-uuid';
import {
  createPersistedStore,
  type PersistedStore,
  type StoreContext,
} from './createPersistedStore';

interface DeviceState {
  id: string;
  /** The id of the last push message handled, or null before the first catch-up. */
  pushCursor: number | null;
}

export type DeviceStore = PersistedStore<DeviceState>;

export function createDeviceStore(context: StoreContext): DeviceStore {
  return createPersistedStore<DeviceState>(context, {
    name: 'device',
    version: 1,
    initialState: { id: uuid.v4(), pushCursor: null },
    validators: {
      pushCursor: (cursor) => cursor === null || Number.isInteger(cursor),
    },
  });
}
