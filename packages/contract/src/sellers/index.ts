export * from './calls';
export * from './disclosure';
export * from './refusals';
