import { payoutCalls } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MoneyPanels } from '@/components/finance/MoneyPanels';
import { WaitingRow } from '@/components/finance/WaitingRow';
import { ConsolePage } from '@/components/operator/ConsolePage';
import { EmptyState, PagedList, PanelSkeleton, QueryState, Text } from '@/components/ui';
import { useCall, usePagedCall } from '@/hooks/useCall';

export default function OperatorFinanceScreen() {
  const { t } = useTranslation();
  const finance = useCall(payoutCalls.finance);
  const waiting = usePagedCall(payoutCalls.waitingMoney, { query: {} });
  return (
    <ConsolePage title={t('payouts.finance.title')} scroll={false}>
      <PagedList
        query={waiting}
        gap={8}
        renderItem={(money) => <WaitingRow key={money.id} money={money} />}
        empty={<EmptyState icon="checkmark-done-outline" title={t('payouts.finance.empty')} />}
        header={
          <View className="gap-4 p-4 pb-2">
            <QueryState query={finance} skeleton={<PanelSkeleton rows={7} />}>
              {(data) => <MoneyPanels finance={data} />}
            </QueryState>
            <Text role="heading" variant="heading">
              {t('payouts.finance.waiting')}
            </Text>
          </View>
        }
      />
    </ConsolePage>
  );
}
