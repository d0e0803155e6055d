import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';

export async function shareLink(title: string, url: string): Promise<{ copied: boolean }> {
  if (!navigator.share) return { copied: await setStringAsync(url) };
  // Closing the share sheet rejects.
  await navigator.share({ title, url }).catch(() => undefined);
  return { copied: false };
}

export const openInApp = /Android|iPhone|iPad/.test(navigator.userAgent)
  ? (path: string) => location.assign(`${Constants.expoConfig?.scheme}:/${path}`)
  : undefined;
