import {
  DAY,
  isOnline,
  konbiniChains,
  paymentTerms,
  type MethodBar,
  type PaymentMethod,
} from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { Panel, QueryState, RadioGroup, Select, Skeleton, Text } from '@/components/ui';
import type { CheckoutChoices } from '@/hooks/checkout/useCheckoutChoices';
import { useErrorText } from '@/hooks/useErrorText';
import { useFormat } from '@/hooks/useFormat';
import { methodIcons } from '@/lib/orders/methods';

export function MethodChoice({
  choices: { methods, offers, paymentMethod, konbiniChain, pick },
}: {
  choices: CheckoutChoices;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const title = t('checkout.payWith');

  function describe(method: PaymentMethod, bar: MethodBar | null): string | undefined {
    const { window, maxTotalJpy } = paymentTerms[method];
    if (bar === 'method_over_limit' && maxTotalJpy) {
      return t('checkout.overLimit', { limit: format.yen(maxTotalJpy) });
    }
    if (bar) return errorText(bar);
    if (isOnline(method)) return undefined;
    const how = method === 'konbini' ? 'payInCash' : 'payByTransfer';
    return t(`payments.${how}`, { days: window / DAY });
  }

  return (
    <Panel title={title}>
      <QueryState query={methods} skeleton={<Skeleton className="h-60" />}>
        {() =>
          offers.length === 0 ? (
            <Text tone="muted">{t('checkout.noMethods')}</Text>
          ) : (
            <RadioGroup
              hideLabel
              label={title}
              value={paymentMethod}
              onChange={(paymentMethod) => pick({ paymentMethod })}
              options={offers.map(({ method, bar }) => ({
                value: method,
                label: t(`common.paymentMethod.${method}`),
                icon: methodIcons[method],
                description: describe(method, bar),
                disabled: bar !== null,
              }))}
            />
          )
        }
      </QueryState>
      {paymentMethod === 'konbini' && (
        <Select
          label={t('checkout.chain')}
          value={konbiniChain}
          onChange={(konbiniChain) => pick({ konbiniChain })}
          options={konbiniChains.map((value) => ({
            value,
            label: t(`payments.chains.${value}`),
          }))}
        />
      )}
    </Panel>
  );
}
