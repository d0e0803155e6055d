import AsyncStorage from '@react-native-async-storage/async-storage';

/** A key for AsyncStorage whose value is wiped when that account signs out. */
export const accountStorageKey = (accountId: string, name: string): string =>
  `account:${accountId}:${name}`;

const wipers = new Set<(accountId: string) => unknown>();

/** Adds to what sign-out wipes, for data kept outside AsyncStorage, such as photo files. */
export const onAccountWipe = (wipe: (accountId: string) => unknown): void => void wipers.add(wipe);

export async function wipeAccountStorage(accountId: string): Promise<void> {
  const prefix = accountStorageKey(accountId, '');
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(prefix)));
  await Promise.all([...wipers].map((wipe) => wipe(accountId)));
}
