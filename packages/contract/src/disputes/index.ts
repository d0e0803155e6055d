export * from './calls';
export * from './refusals';
