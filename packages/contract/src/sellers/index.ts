export * from './calls';
export * from './disclosure';
export * from './explanation';
export * from './importPapers';
export * from './refusals';
export * from './registrationNo';
export * from './typedDay';
export * from './verification';
