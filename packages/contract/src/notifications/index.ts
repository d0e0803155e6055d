export {
  MAX_UNREAD_COUNT,
  notificationCalls,
  optionalTopics,
  type NoticeTopic,
  type Notification,
} from './calls';
