export * from './calls';
export * from './refusals';
export * from './reversal';
export * from './statement';
