import { searchCalls } from '@marketplace/contract';
import { loadAsync } from 'expo-font';
import { Platform } from 'react-native';
import { fontFiles } from '@/constants/fonts';
import { prefetchPages } from '@/hooks/useCall';
import { restoreLanguage } from '@/lib/language/i18n';
import { restoreSession } from '@/lib/session/session';
import { loadFirstScreens } from '@/navigation/route';

/** Fetches side by side what Home needs. A screen that was not fetched tries again when it opens. */
export async function startUp(): Promise<void> {
  await Promise.all([
    restoreLanguage(),
    restoreSession().then(() => prefetchPages(searchCalls.listings, { keepOffline: true })),
    loadFirstScreens().catch(() => undefined),
  ]);
  // Last, because the fonts are many times the size of the rest and would hold it up.
  const fonts = loadAsync(fontFiles).catch(() => undefined);
  // A browser swaps a font in when it arrives. A phone cannot, but has it on disk.
  if (Platform.OS !== 'web') await fonts;
}
