import { notificationCalls, SECOND } from '@marketplace/contract';
import { useCall } from '@/hooks/useCall';

export const useUnreadCount = (): number =>
  useCall(notificationCalls.unread, {}, { refetchInterval: 30 * SECOND }).data?.count ?? 0;
