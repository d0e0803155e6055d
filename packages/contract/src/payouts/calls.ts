export const payoutCalls = {};
