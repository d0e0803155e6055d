import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '@/components/ui';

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
      <View className="flex-row flex-wrap justify-center">
        {topics.map((topic) => (
          <Button
            key={topic}
            variant="ghost"
            size="small"
            label={t(`account.help.titles.${topic}`)}
            onPress={() => navigation.navigate('Help', { topic })}
          />
        ))}
      </View>
    </View>
  );
}
