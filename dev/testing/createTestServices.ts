import {
  createServices,
  type Services,
} from '../../src/services/createServices';
import {
  createFakePushGateway,
  type FakePushGateway,
} from '../device/createFakePushGateway';
import {
  createSimulatedDevice,
  type DeviceState,
  type SimulatedDevice,
} from '../device/createSimulatedDevice';
import { createFakeServer, type FakeServer } from '../memory/createFakeServer';
import {
  createMemoryAdapters,
  type MemoryAdapters,
} from '../memory/createMemoryAdapters';

export const TEST_API_URL = 'https://api.oulfa.test';

export interface TestOptions {
  handlers?: FakeServer['handlers'];
  deviceState?: Partial<DeviceState>;
  /** Pass an earlier run's `storage` (and the like) to simulate a restart. */
  adapters?: Partial<MemoryAdapters>;
}

export interface TestServices {
  services: Services;
  adapters: MemoryAdapters;
  device: SimulatedDevice;
  server: FakeServer;
  pushGateway: FakePushGateway;
}

/** The app's real services on in-memory stand-ins. */
export function createTestServices(options: TestOptions = {}): TestServices {
  const device = createSimulatedDevice(options.deviceState);
  const adapters = { ...createMemoryAdapters(device), ...options.adapters };
  const server = createFakeServer(device, {
    'POST /devices': { deviceToken: 'device-token' },
    // It lists no version, so a revalidation fetches every stored query.
    'GET /manifest': { versions: [] },
    ...options.handlers,
  });
  const services = createServices(adapters, {
    apiUrl: TEST_API_URL,
    httpAdapter: server.adapter,
    createPushGateway: (core) => createFakePushGateway(core),
  });
  // A pending garbage collection timer would keep Jest from exiting.
  const { queries, mutations } = services.queryClient.getDefaultOptions();
  services.queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  const pushGateway = services.pushGateway as FakePushGateway;
  return { services, adapters, device, server, pushGateway };
}
