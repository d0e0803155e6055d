export * from './calls';
export * from './columns';
export * from './refusals';
export * from './sheet';
