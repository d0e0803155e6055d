import { isOnline, type Order } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useTimeLeft } from '@/hooks/orders/useTimeLeft';
import { useSandbox } from '@/hooks/useSandbox';
import { BankInstructions } from './BankInstructions';
import { KonbiniInstructions } from './KonbiniInstructions';
import { OnlinePayment } from './OnlinePayment';
import { SandboxPayment } from './SandboxPayment';

interface HowToPayProps {
  order: Order;
  /** When the phone got this answer, by its own clock. */
  receivedAt: number;
  onPaying: () => void;
}

/** For the buyer of an unpaid order. Past the deadline it stops inviting payment, offline too. */
export function HowToPay({ order, receivedAt, onPaying }: HowToPayProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'payments' });
  const timeLeft = useTimeLeft(order.paymentDeadline ?? order.now, order.now, receivedAt);
  const sandbox = useSandbox();
  const { payment } = order;
  if (!payment) return null;
  if (timeLeft === 0) return <Notice tone="warning" message={t('online.timeUp')} />;
  if (isOnline(order.paymentMethod)) {
    return (
      order.actions.includes('pay') && (
        <OnlinePayment {...{ order, payment, timeLeft, onPaying }} method={order.paymentMethod} />
      )
    );
  }
  const { konbini, bankAccount, referenceCode, missingJpy } = payment;
  const instructions = konbini ? (
    <KonbiniInstructions slip={konbini} amountJpy={order.totalJpy} />
  ) : (
    bankAccount &&
    referenceCode && <BankInstructions account={bankAccount} {...{ referenceCode, payment }} />
  );
  if (!instructions) return <Notice message={t('preparing')} />;
  return (
    <>
      {instructions}
      {sandbox && <SandboxPayment key={missingJpy} {...{ order, missingJpy }} />}
    </>
  );
}
