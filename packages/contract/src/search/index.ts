export * from './calls';
export * from './query';
export * from './refusals';
