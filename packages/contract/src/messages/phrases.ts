export const conversationKinds = ['listing', 'order', 'dispute'] as const;
export type ConversationKind = (typeof conversationKinds)[number];

const everyday = ['yes', 'no', 'thanks', 'please_wait'] as const;

/** Preset sentences, offered by subject and role. Each side reads them in its own language. */
export const phrasesOnOffer = {
  listing: {
    buyer: [
      'ask_available',
      'ask_best_before',
      'ask_allergens',
      'ask_japanese_label',
      'ask_translation',
      'ask_size',
      'ask_flaws',
      'ask_more_photos',
      'ask_ship_date',
      'ask_discount',
      ...everyday,
    ],
    seller: [
      'available',
      'see_listing',
      'listing_updated',
      'no_flaws',
      'ships_tomorrow',
      'ships_in_three_days',
      'no_discount',
      'price_lowered',
      ...everyday,
    ],
    operator: [],
  },
  order: {
    buyer: [
      'deliver_morning',
      'deliver_evening',
      'deliver_weekend',
      'pack_carefully',
      'is_gift',
      'ask_ship_date',
      'not_arrived',
      'arrived',
      'ask_cancel',
      ...everyday,
    ],
    seller: [
      'thanks_for_order',
      'understood',
      'ships_tomorrow',
      'ships_in_three_days',
      'shipped',
      'delayed',
      'check_missed_delivery',
      'please_confirm',
      ...everyday,
    ],
    operator: [],
  },
  dispute: {
    buyer: [
      'want_refund',
      'not_arrived',
      'arrived_damaged',
      'differs_from_listing',
      'can_return',
      'problem_solved',
      ...everyday,
    ],
    seller: [
      'sorry',
      'agree_refund',
      'ask_return',
      'return_received',
      'sent_as_described',
      'asking_carrier',
      'ask_problem_photos',
      ...everyday,
    ],
    operator: ['ask_problem_photos', 'ask_proof_of_posting', 'ask_reply', 'reviewing', 'thanks'],
  },
} as const;

type Offers = typeof phrasesOnOffer;
export type Phrase = Offers[ConversationKind][keyof Offers['order']][number];

export const phrases: Phrase[] = [
  ...new Set(
    Object.values(phrasesOnOffer).flatMap((byRole): Phrase[] => Object.values(byRole).flat()),
  ),
];
