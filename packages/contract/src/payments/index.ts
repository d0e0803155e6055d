export * from './calls';
export * from './methods';
export * from './payment';
