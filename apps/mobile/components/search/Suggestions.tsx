import type { Suggestion } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, Panel, Text } from '@/components/ui';
import { useSuggestions } from '@/hooks/search/useSuggestions';
import { SearchRow } from './SearchRow';

interface SuggestionsProps {
  onChoose: (text: string) => void;
}

/** Apart from the row of the typed text, so that a key does not draw these again. */
function SuggestionRows({
  suggestions,
  onChoose,
}: SuggestionsProps & { suggestions: Suggestion[] }) {
  return suggestions.map(({ text, translations }, place) => (
    <SearchRow
      // A row whose text changes is cheaper than a new row.
      key={place}
      icon="search-outline"
      text={text}
      details={translations}
      onPress={() => onChoose(text)}
    />
  ));
}

export function Suggestions({ typed, onChoose }: SuggestionsProps & { typed: string }) {
  const { t } = useTranslation();
  const suggestions = useSuggestions(typed);
  return (
    <Panel padded={false} className="py-2">
      <View role="list" aria-label={t('browse.search.suggestions')}>
        {!suggestions.some(({ text }) => text === typed) && (
          <SearchRow
            icon="search-outline"
            text={typed}
            details={[]}
            onPress={() => onChoose(typed)}
          />
        )}
        <SuggestionRows suggestions={suggestions} onChoose={onChoose} />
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
