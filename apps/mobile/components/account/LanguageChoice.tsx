import { languages, languageTraits, type Language } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { RadioGroup } from '@/components/ui';
import { useLanguage } from '@/hooks/useLanguage';

/** Each language in its own words, so that it can be found from any other. */
const ownName = (language: Language) => languageTraits[language].names[language];

export function LanguageChoice({ onChange }: { onChange: (language: Language) => void }) {
  const { t } = useTranslation();
  return (
    <RadioGroup
      hideLabel
      label={t('account.language.label')}
      options={languages.map((value) => ({ value, label: ownName(value) }))}
      value={useLanguage()}
      onChange={onChange}
    />
  );
}
