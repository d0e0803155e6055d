import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { fontFiles } from '@/constants/fonts';
import { languageStore, restoreLanguage } from '@/lib/language/i18n';
import { restoreSession } from '@/lib/session/session';
import { useStore } from '@/lib/store';
import { Navigation } from '@/navigation/Navigation';
import { LanguagePickerScreen } from '@/screens/welcome/LanguagePickerScreen';
import { BackgroundWork } from './BackgroundWork';
import { Frame } from './Frame';
import { Providers } from './Providers';

void SplashScreen.preventAutoHideAsync();

export function App() {
  const [restored, setRestored] = useState(false);
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const { chosen } = useStore(languageStore);
  // A browser swaps a font in when it arrives. A phone cannot, but has it on disk.
  const ready = restored && (fontsLoaded || fontError !== null || Platform.OS === 'web');

  useEffect(() => {
    void Promise.all([restoreLanguage(), restoreSession()]).then(() => setRestored(true));
  }, []);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <SafeAreaProvider>
      <StatusBar style="dark" />
      <Providers>
        <BackgroundWork />
        <Frame>{chosen ? <Navigation /> : <LanguagePickerScreen />}</Frame>
      </Providers>
    </SafeAreaProvider>
  );
}
