import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { languageStore } from '@/lib/language/i18n';
import { useStore } from '@/lib/store';
import { Navigation } from '@/navigation/Navigation';
import { LanguagePickerScreen } from '@/screens/welcome/LanguagePickerScreen';
import { BackgroundWork } from './BackgroundWork';
import { Frame } from './Frame';
import { Providers } from './Providers';
import { startUp } from './startUp';

void SplashScreen.preventAutoHideAsync();

export function App() {
  const [ready, setReady] = useState(false);
  const { chosen } = useStore(languageStore);

  useEffect(() => {
    void startUp().then(() => setReady(true));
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
