export const statementCalls = {};
