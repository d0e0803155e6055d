export const messageCalls = {};
