import type { Dispute, Order, Person } from '@marketplace/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MessageList } from '@/components/messages/MessageList';
import { Snapshot } from '@/components/orders/Snapshot';
import { Timeline } from '@/components/orders/Timeline';
import { Tracking } from '@/components/orders/Tracking';
import { ListRow, Panel, Section, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

type Facts = NonNullable<Dispute['forOperator']>;

function OtherDisputes({
  person,
  disputes,
}: {
  person: Person;
  disputes: Facts['buyersDisputes'];
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <Section title={t('messages.dispute.earlier', { name: person.displayName })}>
      {disputes.length === 0 && <Text tone="muted">{t('messages.dispute.none')}</Text>}
      {disputes.map(({ id, reason, status, openedAt }) => (
        <View key={id} className="-m-2">
          <ListRow
            title={t(`messages.dispute.reason.${reason}`)}
            subtitle={`${format.day(openedAt)} · ${t(`messages.dispute.status.${status}`)}`}
            onPress={() => navigation.navigate('Dispute', { id })}
          />
        </View>
      ))}
    </Section>
  );
}

/** All that an operator weighs beside the thread. */
export function CaseFile({ order, facts }: { order: Order; facts: Facts }) {
  const { t } = useTranslation();
  const { carrier, trackingNo } = order;
  return (
    <Panel padded={false}>
      <Section title={t('orders.sections.item')}>
        <Snapshot order={order} expanded />
      </Section>
      <Section title={t('orders.sections.progress')}>
        <Timeline order={order} />
        {carrier && trackingNo && <Tracking shipment={{ carrier, trackingNo }} />}
      </Section>
      {facts.orderMessages.length > 0 && (
        <Section title={t('messages.dispute.orderMessages')}>
          <MessageList messages={facts.orderMessages} role="operator" />
        </Section>
      )}
      <OtherDisputes person={order.buyer} disputes={facts.buyersDisputes} />
      <OtherDisputes person={order.seller} disputes={facts.sellersDisputes} />
    </Panel>
  );
}
