import type { Language } from '@marketplace/contract';

export function announceLanguage(language: Language): void {
  document.documentElement.lang = language;
}
