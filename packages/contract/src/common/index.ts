export * from './call';
export * from './calls';
export * from './fields';
export * from './prefectures';
export * from './refusals';
export * from './time';
export * from './typedInput';
export * from './yen';
