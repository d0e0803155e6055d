import {
  DAY,
  isOnline,
  MINUTE,
  paymentTerms,
  SHIPPING_WINDOW,
  type Listing,
  type PaymentMethod,
} from '@marketplace/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Notice, Panel, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

function Term({ name, lines }: { name: string; lines: (string | null)[] }) {
  return (
    <View>
      <Text variant="label">{name}</Text>
      {lines.filter(Boolean).map((line) => (
        <Text key={line} variant="small" tone="muted">
          {line}
        </Text>
      ))}
    </View>
  );
}

/** With the quantity and amounts above it, what 特定商取引法 12条の6 asks of a final screen. */
export function FinalTerms({
  listing,
  paymentMethod,
}: {
  listing: Listing;
  paymentMethod?: PaymentMethod;
}) {
  const { t } = useTranslation(undefined, { keyPrefix: 'checkout.terms' });
  const format = useFormat();
  const navigation = useNavigation();
  const business = listing.sellerType === 'business';
  const terms = listing.returnsTerms;
  const days = SHIPPING_WINDOW / DAY;

  function whenToPay(method: PaymentMethod): string {
    const { window } = paymentTerms[method];
    if (isOnline(method)) return t('payOnline', { minutes: window / MINUTE });
    return t(method === 'konbini' ? 'payKonbini' : 'payBank', { days: window / DAY });
  }

  return (
    <Panel title={t('title')}>
      <Notice tone="success" icon="shield-checkmark-outline" message={t('protection')} />
      {paymentMethod && <Term name={t('payment')} lines={[whenToPay(paymentMethod)]} />}
      <Term
        name={t('delivery')}
        lines={[
          t('deliveryText', { days, prefecture: format.prefecture(listing.shipFromPrefecture) }),
        ]}
      />
      <Term name={t('cancellation')} lines={[t('cancellationText', { days })]} />
      <Term
        name={t('returns')}
        lines={[
          t('returnsText'),
          business ? terms && t('returnsBusiness', { terms }) : t('returnsIndividual'),
        ]}
      />
      {business && (
        <Button
          variant="neutral"
          size="small"
          label={t('sellerDetails')}
          onPress={() => navigation.navigate('Seller', { id: listing.sellerId, tab: 'about' })}
        />
      )}
    </Panel>
  );
}
