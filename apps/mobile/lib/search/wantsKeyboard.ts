import { createStore } from '@/lib/store';

/** Set by Home's search bar, so that Search opens ready for typing. The tab alone does not. */
export const wantsKeyboard = createStore(false);
