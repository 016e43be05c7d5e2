import NetInfo, {
  NetInfoStateType,
  type NetInfoState,
} from '@react-native-community/netinfo';
import type { ConnectionState, Connectivity } from '../connectivity';

function toConnectionState(state: NetInfoState): ConnectionState {
  const isLocalNetwork =
    state.type === NetInfoStateType.wifi ||
    state.type === NetInfoStateType.ethernet;

  return {
    // null means unknown, in which case a request is worth trying.
    isOnline: state.isConnected !== false,
    isUnmetered: isLocalNetwork && !state.details.isConnectionExpensive,
  };
}

export function createNativeConnectivity(): Connectivity {
  // The default reachability test polls a Google URL. The API client detects captive portals itself.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(toConnectionState(state))),
  };
}
