import { useLanguage } from '@/hooks/useLanguage';

/** A field's name with its Japanese one, which is all that an ATM or a kiosk shows. */
export function useJapaneseLabel(): (label: string, japanese: string) => string {
  const readsJapanese = useLanguage() === 'ja';
  return (label, japanese) => (readsJapanese ? label : `${label} (${japanese})`);
}
