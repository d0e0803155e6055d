import type { Language } from '@marketplace/contract';

/** Only a browser needs telling which language the page is in. */
export const announceLanguage: (language: Language) => void = () => undefined;
