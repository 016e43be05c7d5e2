import assert from 'node:assert/strict';
import type { TestContext } from 'node:test';
import type { Script } from 'node:vm';
import {
  createNativePhone,
  type NativePhone,
} from '../../../dev/native/createNativePhone';
import { compileBundle, launchBundle } from '../../../dev/native/launchBundle';
import type { NativeState } from '../../../dev/native/nativeContext';
import { createReleasedState } from '../../../dev/native/nativeStates';
import type { NativePlatform } from '../commands';
import { getBundlePath } from '../releaseBundle';

const bundles: Partial<Record<NativePlatform, Script>> = {};

/** Runs the bundle without an interface, until the end of the test. Any error of the app fails the test. */
export function startProcess(
  test: TestContext,
  platform: NativePlatform,
  state: NativeState = createReleasedState(),
): NativePhone {
  bundles[platform] ??= compileBundle(getBundlePath(platform));
  const phone = createNativePhone(
    launchBundle(bundles[platform], platform, state),
  );
  test.after(() => {
    phone.stop();
    assert.deepEqual(phone.errors, []);
  });
  return phone;
}

/** Resolves once Home is shown. */
export async function launchPhone(
  test: TestContext,
  platform: NativePlatform,
  state?: NativeState,
): Promise<NativePhone> {
  const phone = startProcess(test, platform, state);
  phone.startInterface();
  await phone.waitForText(/Accueil/);
  // The navigator subscribes to links in an effect.
  await phone.waitForCall(
    `${platform === 'ios' ? 'LinkingManager' : 'IntentAndroid'}.getInitialURL`,
  );
  return phone;
}
