export { api, type CallInput, type CallResult } from './client';
export { serverUrl, thumbnailUrl } from './http';
export { invalidate, queryClient, setCallData } from './queryClient';
export { isRefusal, Refusal, type RefusalCode } from './refusal';
