import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { inputFont } from '@/constants/fonts';
import { tones } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { QuickInput, type QuickInputProps } from './QuickInput';

interface SearchBoxProps extends Omit<QuickInputProps, 'onSubmitEditing'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmit?: (text: string) => void;
}

/** The pill-shaped search field. */
export function SearchBox({ label, onSubmit, className = '', ...input }: SearchBoxProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View
      className={`flex-row items-center gap-2 rounded-full border border-line bg-surface pl-4 ${input.value ? '' : 'pr-4'} ${className}`}
    >
      <Icon name="search-outline" tone="muted" />
      <QuickInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={tones.muted}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        {...input}
        onSubmitEditing={({ nativeEvent }) => onSubmit?.(nativeEvent.text)}
        className="min-h-11 min-w-0 flex-1 web:text-ellipsis web:outline-none"
        style={inputFont(language)}
      />
      {input.value !== '' && (
        <IconButton
          icon="close-circle"
          tone="muted"
          label={t('common.clear')}
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}
