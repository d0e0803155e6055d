import { dismissBrowser, openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { serverUrl } from '@/lib/api';

let showing = false;

/**
 * Opens the hosted page once `path` is known, if it has one. What the browser reports on closing
 * is ignored: only the server knows whether the order was paid.
 */
export async function openPaymentPage(path: Promise<string | null | undefined>): Promise<void> {
  const known = await path;
  if (!known) return;
  showing = true;
  // Not an auth session: Apple Pay is documented to work in Safari's view controller only.
  await openBrowserAsync(serverUrl(known)).finally(() => (showing = false));
}

/** Android cannot close its custom tab from outside. */
export function closePaymentPage(): void {
  if (showing && Platform.OS === 'ios') void dismissBrowser();
}
