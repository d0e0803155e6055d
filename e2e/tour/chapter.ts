import { demoEmail, type DemoRole, type Language } from '@marketplace/contract';
import type { Actor, Shop } from '../support';
import type { Open, OpenOptions } from '../support/fixtures';
import { SMALL_PHONE } from './pictures';
import { Visit } from './Visit';
import { wordsIn } from './words';

export function createTour(shop: Shop, open: Open, language: Language) {
  return {
    shop,
    language,
    words: wordsIn(language),
    /** One of the demo shop's accounts, which the tour leaves as it finds them. */
    demo: (role: DemoRole): Promise<Actor> => shop.user(role, { language, email: demoEmail(role) }),
    newcomer: (role: DemoRole): Promise<Actor> => shop.user(role, { language }),

    /** With `onLaptop`, what is seen is also pictured in a wide window. */
    async visit(link: string, { onLaptop = false, ...options }: VisitOptions = {}) {
      // Text that is still fading in has too little contrast.
      const device = { viewport: SMALL_PHONE, reducedMotion: 'reduce' } as const;
      const page = await open(link, { language, locale: language, ...device, ...options });
      return new Visit(page, language, onLaptop);
    },
  };
}

type VisitOptions = OpenOptions & { onLaptop?: boolean };

type Tour = ReturnType<typeof createTour>;

export type Chapter = (tour: Tour) => Promise<void>;
