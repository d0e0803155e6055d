export { api } from './client';
export { serverUrl, thumbnailUrl } from './http';
export { invalidate, queryClient, setCallData } from './queryClient';
export { isRefusal, Refusal } from './refusal';
