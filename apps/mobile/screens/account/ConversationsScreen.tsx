import { Screen } from '@/components/ui';

export default function ConversationsScreen() {
  return <Screen title="Conversations" />;
}
