import { paragraphs } from './fields';

export const REASON_LENGTH = 500;

/** What an operator gives for any decision. */
export const decisionReason = paragraphs(1, REASON_LENGTH);
