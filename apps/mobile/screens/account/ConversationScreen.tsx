import { messageCalls } from '@marketplace/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { Thread } from '@/components/messages/Thread';
import { useCall } from '@/hooks/useCall';

export default function ConversationScreen({ route }: StaticScreenProps<{ id: string }>) {
  return <Thread query={useCall(messageCalls.get, { params: { id: route.params.id } })} />;
}
