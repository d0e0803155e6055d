export const sellerCalls = {};
