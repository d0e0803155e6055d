import { messageCalls } from '@marketplace/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { Thread } from '@/components/messages/Thread';
import { useCall } from '@/hooks/useCall';

export default function AskSellerScreen({ route }: StaticScreenProps<{ listingId: string }>) {
  return (
    <Thread
      query={useCall(messageCalls.aboutListing, { params: { id: route.params.listingId } })}
    />
  );
}
