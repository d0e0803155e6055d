export const serverOrigin: string = process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:3000';
export const sandboxKey: string | undefined = process.env.EXPO_PUBLIC_SANDBOX_KEY;
