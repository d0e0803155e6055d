import type { Phrase } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow, Sheet, Text } from '@/components/ui';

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
      <View className="-mx-4">
        {phrases.map((phrase) => (
          <ListRow
            key={phrase}
            title={t(`messages.phrase.${phrase}`)}
            onPress={() => onChoose(phrase)}
          />
        ))}
      </View>
    </Sheet>
  );
}
