import { createRetryingTask } from '../../sync/createRetryingTask';
import type { CoreServices } from '../createCoreServices';
import type { DeviceService } from '../createDeviceService';
import type { SessionService } from './createSessionService';

/** Tells the server whose private push messages this device receives. */
export function setUpDeviceLink(
  core: CoreServices,
  session: SessionService,
  device: DeviceService,
): void {
  /** Identifies the session and the device that the server last confirmed. */
  let linked: { signal: AbortSignal; deviceToken: string } | undefined;

  async function updateLink(): Promise<void> {
    const status = session.getStatus();
    if (status === 'expired') return;
    const isSignedIn = status === 'signedIn';
    if (!isSignedIn && !session.store.getState().isDeviceLinked) return;

    const signal = session.getSignal();
    const deviceToken = await device.register();
    if (linked?.signal === signal && linked.deviceToken === deviceToken) return;
    // Set before the request, whose response may be lost.
    session.store.setState({ isDeviceLinked: true });
    await core.api.put('/devices/session', { signal });
    session.store.setState({ isDeviceLinked: isSignedIn });
    linked = { signal, deviceToken };
  }

  const task = createRetryingTask(core, updateLink);
  session.onChange(() => void task.run());
}
