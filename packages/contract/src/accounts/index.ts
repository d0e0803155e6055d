export {
  accountCalls,
  CODE_LENGTH,
  DISPLAY_NAME_LENGTH,
  emailCode,
  legalTopics,
  profileChanges,
  type LegalTopic,
} from './calls';
export { accountRefusals } from './refusals';
export {
  person,
  roles,
  sellerType,
  sellerTypes,
  session,
  user,
  verificationStatuses,
  type Person,
  type Role,
  type SellerType,
  type Session,
  type User,
  type VerificationStatus,
} from './user';
