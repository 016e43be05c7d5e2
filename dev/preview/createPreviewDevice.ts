import {
  createSimulatedDevice,
  type DeviceState,
  type SimulatedDevice,
} from '../device/createSimulatedDevice';
import { deliverDueNotifications } from '../device/createSimulatedNotifications';
import { DEVICE_STATE_KEY, OFFLINE_COOKIE } from './previewContract';

const TRIGGER_CHECK_INTERVAL_MS = 1_000;

function saveState(state: DeviceState): void {
  localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(state));
  document.cookie = `${OFFLINE_COOKIE}=${state.isOnline ? 0 : 1}; path=/`;
}

export function createPreviewDevice(): SimulatedDevice {
  const device = createSimulatedDevice(
    JSON.parse(localStorage.getItem(DEVICE_STATE_KEY) ?? '{}') as DeviceState,
  );
  saveState(device.getState());
  device.subscribe(saveState);
  setInterval(() => deliverDueNotifications(device), TRIGGER_CHECK_INTERVAL_MS);
  return device;
}
