export * from './calls';
export * from './refusals';
export * from './phrases';
