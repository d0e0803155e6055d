import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ConsolePage } from '@/components/operator/ConsolePage';
import { BatchLines } from '@/components/transfers/BatchLines';
import { OutgoingLists } from '@/components/transfers/OutgoingLists';

export default function OperatorPayoutsScreen({
  route,
}: StaticScreenProps<{ batch?: string } | undefined>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const batchId = route.params?.batch;
  const openBatch = (batch: string) =>
    navigation.dispatch(StackActions.push('OperatorPayouts', { batch }));
  return (
    <ConsolePage title={t('payouts.operator.title')} scroll={false}>
      {batchId ? <BatchLines batchId={batchId} /> : <OutgoingLists onOpenBatch={openBatch} />}
    </ConsolePage>
  );
}
