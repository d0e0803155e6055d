import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import welcome from '@/assets/welcome.png';
import { LanguageChoice } from '@/components/account/LanguageChoice';
import { Button, Image, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/useLanguage';
import { chooseLanguage, showLanguage } from '@/lib/language/i18n';

/** Stands before the navigation on the first launch, so a shared link still opens after it. */
export function LanguagePickerScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-surface" style={{ paddingTop: top, paddingBottom: bottom }}>
      <ScrollView contentContainerClassName="w-full max-w-md grow justify-center gap-6 self-center p-6">
        <View className="items-center">
          <Image alt="" source={welcome} contentFit="contain" className="aspect-[4/3] w-4/5" />
        </View>
        <View className="gap-2">
          <Text role="heading" variant="title" className="text-center">
            {t('account.language.headingStart')}
            <Text variant="title" tone="brand">
              {t('account.language.headingEnd')}
            </Text>
          </Text>
          <Text tone="muted" className="text-center">
            {t('account.language.lead')}
          </Text>
        </View>
        <LanguageChoice onChange={(shown) => showLanguage(shown, false)} />
        <Button label={t('common.continue')} onPress={() => chooseLanguage(language)} />
      </ScrollView>
    </View>
  );
}
