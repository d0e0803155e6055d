export { accountStorageKey, onAccountWipe } from './accountStorage';
export { authHeaders, currentAccountId, GUEST, setUser } from './session';
