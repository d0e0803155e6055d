const STORAGE_KEY = 'sandboxKey';

const keyInLink = new URLSearchParams(location.search).get('sandboxKey');
if (keyInLink) localStorage.setItem(STORAGE_KEY, keyInLink);

export const serverOrigin: string = process.env.EXPO_PUBLIC_API_URL || location.origin;
export const sandboxKey: string | undefined =
  localStorage.getItem(STORAGE_KEY) ?? process.env.EXPO_PUBLIC_SANDBOX_KEY;
