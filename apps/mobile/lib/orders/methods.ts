import type { PaymentMethod } from '@marketplace/contract';
import type { IconName } from '@/components/ui';
import { deviceSupportsApplePay } from '@/modules/apple-pay';

export const methodIcons: Record<PaymentMethod, IconName> = {
  card: 'card-outline',
  paypay: 'qr-code-outline',
  bank_transfer: 'business-outline',
  konbini: 'storefront-outline',
  apple_pay: 'logo-apple',
};

export const worksOnThisDevice = (method: PaymentMethod): boolean =>
  method !== 'apple_pay' || deviceSupportsApplePay();
