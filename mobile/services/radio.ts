import NetInfo from '@react-native-community/netinfo';
import { API_URL } from '@/constants/server';

// NetInfo would otherwise poll a Google address. Our own requests tell whether the server answers.
NetInfo.configure({ reachabilityUrl: `${API_URL}/health`, reachabilityShouldRun: () => false });

/** Calls back with whether the phone is on any network, until the returned function is called. */
export function watchRadio(onChange: (connected: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
