export * from './calls';
export * from './refusals';
export * from './statement';
