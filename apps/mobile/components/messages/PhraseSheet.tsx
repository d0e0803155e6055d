import type { Phrase } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, Sheet, Text } from '@/components/ui';

interface PhraseSheetProps {
  open: boolean;
  phrases: readonly Phrase[];
  onChoose: (phrase: Phrase) => void;
  onClose: () => void;
}

export function PhraseSheet({ phrases, onChoose, ...sheet }: PhraseSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet} title={t('messages.phrases')}>
      <Text variant="small" tone="muted">
        {t('messages.phrasesHint')}
      </Text>
      <View className="gap-2">
        {phrases.map((phrase) => (
          <Pressable
            key={phrase}
            role="button"
            onPress={() => onChoose(phrase)}
            className="min-h-11 flex-row items-center gap-2 rounded-panel rounded-br bg-fill py-2 pl-3.5 pr-2.5 active:bg-brand-soft"
          >
            <Text className="flex-1">{t(`messages.phrase.${phrase}`)}</Text>
            <Icon name="arrow-up-circle" size={24} tone="brand" />
          </Pressable>
        ))}
      </View>
    </Sheet>
  );
}
