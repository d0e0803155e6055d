export {
  disputeCalls,
  disputeGrounds,
  disputeReasons,
  disputeStatuses,
  newDispute,
  type Dispute,
  type QueuedDispute,
} from './calls';
export { disputeRefusals } from './refusals';
