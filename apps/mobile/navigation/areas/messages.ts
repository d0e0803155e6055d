import { route } from '../route';

export const messageScreens = {
  Conversations: route('messages', () => import('@/screens/account/ConversationsScreen'), {
    access: 'user',
  }),
  Conversation: route('messages/:id', () => import('@/screens/account/ConversationScreen'), {
    access: 'user',
  }),
  AskSeller: route('listings/:listingId/ask', () => import('@/screens/buyer/AskSellerScreen'), {
    access: 'user',
  }),
  OrderMessages: route(
    'orders/:orderId/messages',
    () => import('@/screens/buyer/OrderMessagesScreen'),
    { access: 'user' },
  ),
  OpenDispute: route('orders/:orderId/dispute', () => import('@/screens/buyer/OpenDisputeScreen'), {
    access: 'user',
  }),
  Dispute: route('disputes/:id', () => import('@/screens/buyer/DisputeScreen'), {
    access: 'user',
    wide: true,
  }),
  LeaveReview: route('orders/:orderId/review', () => import('@/screens/buyer/LeaveReviewScreen'), {
    access: 'user',
  }),
  OperatorDisputes: route(
    'console/disputes',
    () => import('@/screens/operator/OperatorDisputesScreen'),
    { access: 'operator' },
  ),
};
