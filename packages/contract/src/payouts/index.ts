export * from './bankAccountInput';
export * from './batch';
export * from './calls';
export * from './finance';
export * from './holderName';
export * from './payout';
export * from './refusals';
