import uuid from 'react-native-uuid';
import { createDeviceStore, type DeviceStore } from '../store/deviceStore';
import { hasStatus, type ApiErrorBody } from './api/ApiError';
import type { CoreServices } from './createCoreServices';

export interface DeviceService {
  store: DeviceStore;
  /** Registers the device once per launch, and resolves to its secret token. */
  register(): Promise<string>;
  /** Makes the next `register` call the server again, after the server refused the token. */
  resetRegistration(): void;
}

export function createDeviceService(
  { adapters, api, storeContext }: CoreServices,
  getPushToken: () => Promise<string>,
): DeviceService {
  const store = createDeviceStore(storeContext);
  let registration: Promise<string> | undefined;
  let deviceToken: string | null = null;

  // The iOS keychain survives a reinstall and the id does not, so the key names the id.
  function getTokenKey(): string {
    return `deviceToken:${store.getState().id}`;
  }

  async function postDevice(): Promise<string> {
    await store.flush();
    deviceToken = await adapters.secureStorage.getItem(getTokenKey());
    const response = await api.post('/devices', {
      body: {
        id: store.getState().id,
        platform: adapters.deviceInfo.platform,
        pushToken: await getPushToken(),
      },
    });
    await adapters.secureStorage.setItem(getTokenKey(), response.deviceToken);
    deviceToken = response.deviceToken;
    return response.deviceToken;
  }

  async function registerDevice(): Promise<string> {
    try {
      return await postDevice();
    } catch (error) {
      // The server knows the id but this device lacks its token: a lost response or a restored backup.
      if (!hasStatus(error, 409)) throw error;
      store.setState({ id: uuid.v4() });
      return postDevice();
    }
  }

  api.http.interceptors.request.use((request) => {
    if (deviceToken) request.headers.set('X-Device-Token', deviceToken);
    return request;
  });
  api.http.interceptors.response.use((response) => {
    const body = response.data as Partial<ApiErrorBody> | null;
    if (body?.code === 'unknown_device') registration = undefined;
    return response;
  });

  return {
    store,
    register() {
      registration ??= registerDevice().catch((error: unknown) => {
        registration = undefined;
        throw error;
      });
      return registration;
    },
    resetRegistration() {
      registration = undefined;
    },
  };
}
