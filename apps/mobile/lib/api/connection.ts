import { SECOND, serviceCalls } from '@marketplace/contract';
import { onlineManager } from '@tanstack/react-query';
import { http } from './http';
import { watchNetwork } from './network';

const PROBE_INTERVAL = 3 * SECOND;

/** Follows the device's network and, while the server is out of reach, asks until it answers. */
export function watchConnection(): () => void {
  let connected = true;
  onlineManager.setEventListener((setOnline) =>
    watchNetwork((isConnected) => {
      connected = isConnected;
      setOnline(isConnected);
    }),
  );

  const timer = setInterval(() => {
    if (!connected || onlineManager.isOnline()) return;
    http.get(serviceCalls.health.path, { timeout: 3 * PROBE_INTERVAL }).then(
      () => onlineManager.setOnline(true),
      () => undefined,
    );
  }, PROBE_INTERVAL);
  return () => clearInterval(timer);
}
