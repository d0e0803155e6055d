import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, Panel, Text } from '@/components/ui';
import { useSuggestions } from '@/hooks/search/useSuggestions';
import { SearchRow } from './SearchRow';

interface SuggestionsProps {
  onChoose: (text: string) => void;
}

export function Suggestions({ typed, onChoose }: SuggestionsProps & { typed: string }) {
  const { t } = useTranslation();
  const suggestions = useSuggestions(typed);
  const asTyped = suggestions.some(({ text }) => text === typed)
    ? []
    : [{ text: typed, translations: [] }];
  return (
    <Panel padded={false} className="py-2">
      <View role="list" aria-label={t('browse.search.suggestions')}>
        {[...asTyped, ...suggestions].map(({ text, translations }, place) => (
          <SearchRow
            // A row whose text changes is cheaper than a new row.
            key={place}
            icon="search-outline"
            text={text}
            details={translations}
            onPress={() => onChoose(text)}
          />
        ))}
      </View>
    </Panel>
  );
}

export function OftenListed({ onChoose }: SuggestionsProps) {
  const { t } = useTranslation();
  const goods = useSuggestions('');
  if (goods.length === 0) return null;
  return (
    <View className="gap-1">
      <Text role="heading" variant="heading">
        {t('browse.search.oftenListed')}
      </Text>
      <View className="flex-row flex-wrap gap-x-2">
        {goods.map(({ text }) => (
          <Chip key={text} label={text} onPress={() => onChoose(text)} />
        ))}
      </View>
    </View>
  );
}
