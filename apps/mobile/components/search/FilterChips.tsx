import type { SearchFilters } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui';
import { useFilterLabels } from '@/hooks/search/useFilterLabels';

interface FilterChipsProps {
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
}

export function FilterChips({ filters, onChange }: FilterChipsProps) {
  const { t } = useTranslation();
  const filterLabels = useFilterLabels();
  return (
    <View className="flex-row flex-wrap gap-x-2 px-4">
      {filterLabels(filters).map(({ label, without }) => (
        <Chip
          key={label}
          label={label}
          trailingIcon="close"
          accessibilityLabel={t('browse.filters.remove', { label })}
          onPress={() => onChange(without)}
        />
      ))}
    </View>
  );
}
