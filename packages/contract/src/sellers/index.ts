export * from './age';
export * from './calls';
export * from './disclosure';
export * from './explanation';
export * from './importPapers';
export * from './refusals';
export * from './registrationNo';
export * from './verification';
