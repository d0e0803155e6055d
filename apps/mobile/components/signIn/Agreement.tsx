import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui';

const topics = ['terms', 'privacy'] as const;

/** A first sign-in makes the account, so its terms are offered before it. */
export function Agreement() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View>
      <Text variant="caption" tone="muted" className="text-center">
        {t('account.signIn.agreement')}
      </Text>
      <View className="flex-row flex-wrap justify-center gap-x-4">
        {topics.map((topic) => (
          <Pressable
            key={topic}
            role="button"
            onPress={() => navigation.navigate('Help', { topic })}
            className="min-h-11 justify-center active:opacity-70"
          >
            <Text variant="caption" className="underline">
              {t(`account.help.titles.${topic}`)}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
