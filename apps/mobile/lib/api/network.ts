import NetInfo from '@react-native-community/netinfo';
import { serverOrigin } from './server';

// NetInfo would otherwise probe an address of Google's.
NetInfo.configure({
  reachabilityUrl: `${serverOrigin}/api/health`,
  reachabilityShouldRun: () => false,
});

export const watchNetwork = (onChange: (connected: boolean) => void): (() => void) =>
  NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
