export * from './amounts';
export * from './calls';
export * from './order';
export * from './orderTable';
export * from './refusals';
export * from './tracking';
