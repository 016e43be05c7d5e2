// Defines `crypto.getRandomValues`, from SecRandomCopyBytes on iOS and SecureRandom on Android.
import 'react-native-get-random-values';
import type { SecureRandom } from '../secureRandom';

declare const crypto: { getRandomValues(array: Uint8Array): Uint8Array };

export function createNativeSecureRandom(): SecureRandom {
  return {
    generateBytes: (byteCount) =>
      crypto.getRandomValues(new Uint8Array(byteCount)),
  };
}
