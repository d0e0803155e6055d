import type { StaticScreenProps } from '@react-navigation/native';
import { Screen } from '@/components/ui';

export default function LeaveReviewScreen(_props: StaticScreenProps<{ orderId: string }>) {
  return <Screen title="LeaveReview" />;
}
