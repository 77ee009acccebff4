import NetInfo from '@react-native-community/netinfo';
import type {NetworkMonitor} from '../NetworkMonitor';

export const networkMonitor: NetworkMonitor = {
  // `isInternetReachable` is null while unknown, which counts as online.
  addConnectivityListener: listener =>
    NetInfo.addEventListener(state =>
      listener(state.isInternetReachable !== false),
    ),
};
