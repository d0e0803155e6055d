import { useTranslation } from 'react-i18next';
import { ErrorText, Notice } from '@/components/ui';
import type { CheckoutChoices } from '@/hooks/checkout/useCheckoutChoices';
import type { PlaceOrder } from '@/hooks/checkout/usePlaceOrder';
import { useFormat } from '@/hooks/useFormat';
import { isRefusal } from '@/lib/api';

/** Why the last Place order made no order, or why the quantity is not the one picked. */
export function PlacingNotice({
  placing: { error, variables },
  choices: { quantity, quantityLowered, totalJpy },
}: {
  placing: PlaceOrder;
  choices: CheckoutChoices;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const totalSeenJpy = variables?.sent.expectedTotalJpy ?? totalJpy;

  if (error?.code === 'offline') {
    return (
      <Notice
        tone="danger"
        title={t('checkout.unanswered')}
        message={t('checkout.unansweredHint')}
      />
    );
  }
  if (quantityLowered) {
    return (
      <Notice
        tone="danger"
        title={t('checkout.stockShort', { stock: format.count(quantity) })}
        message={t('checkout.stockShortHint')}
      />
    );
  }
  if (isRefusal(error, 'total_changed') && totalSeenJpy !== totalJpy) {
    return (
      <Notice
        tone="danger"
        title={t('checkout.totalChanged', {
          before: format.yen(totalSeenJpy),
          now: format.yen(totalJpy),
        })}
        message={t('checkout.totalChangedHint')}
      />
    );
  }
  return <ErrorText error={error} />;
}
