import { openBrowserAsync } from 'expo-web-browser';
import { serverUrl } from '@/lib/api';

/**
 * Browsers allow a new window only during a tap, so an empty one opens at once and is sent to the
 * page when the server has answered. If it is blocked even so, the order's Pay button remains.
 */
export async function openPaymentPage(path: Promise<string | null | undefined>): Promise<void> {
  const windowName = `payment-${Date.now()}`;
  const reserved = window.open('', windowName, 'popup,width=480,height=760');
  const known = await path.catch((error: unknown) => {
    reserved?.close();
    throw error;
  });
  if (known) await openBrowserAsync(serverUrl(known), { windowName });
  else reserved?.close();
}

/** The window is the buyer's to close, as it shows the outcome. */
export function closePaymentPage(): void {}
