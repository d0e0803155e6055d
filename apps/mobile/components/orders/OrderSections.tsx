import type { Order } from '@marketplace/contract';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui';
import { DeliverySection } from './DeliverySection';
import { PaymentSection } from './PaymentSection';
import { Snapshot } from './Snapshot';
import { Timeline } from './Timeline';

/** A seller who is to ship needs the item and the address first; a parcel on its way, its number. */
function sequenceFor({ actions, status }: Order) {
  if (actions.includes('ship')) return ['item', 'delivery', 'progress'] as const;
  if (status === 'shipped') return ['delivery', 'progress', 'item'] as const;
  return ['progress', 'item', 'delivery'] as const;
}

export function OrderSections({ order }: { order: Order }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'orders.sections' });
  const sections = {
    progress: (
      <Section title={t('progress')}>
        <Timeline order={order} />
      </Section>
    ),
    item: (
      <Section title={t('item')}>
        <Snapshot order={order} />
      </Section>
    ),
    delivery: <DeliverySection order={order} />,
  };
  return (
    <>
      {sequenceFor(order).map((name) => (
        <Fragment key={name}>{sections[name]}</Fragment>
      ))}
      <PaymentSection order={order} />
    </>
  );
}
