import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';
import { apiAddress } from './api-address';

/** Online means that our API answers, not that the phone has a signal. */
export const useConnection = create<{ state: 'unknown' | 'online' | 'offline' }>(() => ({
  state: 'unknown',
}));

export function watchConnection(): () => void {
  NetInfo.configure({
    reachabilityUrl: `${apiAddress()}/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
    reachabilityLongTimeout: 30_000,
    useNativeReachability: false,
    shouldFetchWiFiSSID: false,
  });
  return NetInfo.addEventListener(({ isInternetReachable }) => {
    if (typeof isInternetReachable === 'boolean') {
      useConnection.setState({ state: isInternetReachable ? 'online' : 'offline' });
    }
  });
}
