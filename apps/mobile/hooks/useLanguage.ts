import type { Language } from '@marketplace/contract';
import { languageStore } from '@/lib/language/i18n';
import { useStore } from '@/lib/store';

export const useLanguage = (): Language => useStore(languageStore).language;
