import type { TestContext } from 'node:test';
import type { NativePhone } from '../../../dev/native/createNativePhone';
import type { NativePlatform } from '../commands';
import { launchPhone } from './launchPhone';

/** The released phone's vocabulary list, which has two words. */
const LIST_ID = 'b5df11b0-a29b-8603-854f-1b633ea0b48c';

export async function startCardReview(
  test: TestContext,
  platform: NativePlatform,
): Promise<NativePhone> {
  const phone = await launchPhone(test, platform);
  phone.openLink(`arabic/lists/${LIST_ID}`);
  await phone.press('Réviser avec les cartes');
  await phone.waitForText(/Carte 1 sur 2/);
  return phone;
}
