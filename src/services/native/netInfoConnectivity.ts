import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../Connectivity';

// The reachability probe calls a third-party host, and its result implies nothing
// about a server on a company network.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const netInfoConnectivity: Connectivity = {
  subscribe(listener) {
    // `isConnected` is `null` while unknown; a request is then worth trying.
    return NetInfo.addEventListener(({ isConnected }) =>
      listener(isConnected !== false),
    );
  },
};
