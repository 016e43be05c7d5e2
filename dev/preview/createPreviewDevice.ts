import {
  createSimulatedDevice,
  type DeviceState,
  type SimulatedDevice,
} from '../device/createSimulatedDevice';
import { DEVICE_STATE_KEY, OFFLINE_COOKIE } from './previewContract';

const TRIGGER_CHECK_INTERVAL_MS = 1_000;

function saveState(state: DeviceState): void {
  localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(state));
  document.cookie = `${OFFLINE_COOKIE}=${state.isOnline ? 0 : 1}; path=/`;
}

function showDueNotifications(device: SimulatedDevice): void {
  const { scheduledNotifications, shownNotifications } = device.getState();
  const due = scheduledNotifications.filter(
    ({ timestamp }) => timestamp <= Date.now(),
  );
  if (due.length === 0) return;
  device.setState({
    scheduledNotifications: scheduledNotifications.filter(
      (notification) => !due.includes(notification),
    ),
    shownNotifications: [...shownNotifications, ...due],
  });
}

export function createPreviewDevice(): SimulatedDevice {
  const device = createSimulatedDevice(
    JSON.parse(localStorage.getItem(DEVICE_STATE_KEY) ?? '{}') as DeviceState,
  );
  saveState(device.getState());
  device.subscribe(saveState);
  setInterval(() => showDueNotifications(device), TRIGGER_CHECK_INTERVAL_MS);
  return device;
}
