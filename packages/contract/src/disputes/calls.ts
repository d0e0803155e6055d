export const disputeCalls = {};
