import { messageCalls } from '@marketplace/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { Thread } from '@/components/messages/Thread';
import { useCall } from '@/hooks/useCall';

export default function OrderMessagesScreen({ route }: StaticScreenProps<{ orderId: string }>) {
  return (
    <Thread query={useCall(messageCalls.aboutOrder, { params: { id: route.params.orderId } })} />
  );
}
