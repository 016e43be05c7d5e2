import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type { KeepAwake } from '../keepAwake';

export function createNativeKeepAwake(): KeepAwake {
  return {
    setActive: (isActive) =>
      isActive ? activateKeepAwake() : deactivateKeepAwake(),
  };
}
