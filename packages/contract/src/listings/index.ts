export * from './calls';
export * from './input';
export * from './listing';
export * from './mine';
export * from './refusals';
