import { accountCalls, type Session } from '@marketplace/contract';
import { api, invalidate } from '@/lib/api';
import { wipeAccountStorage } from './accountStorage';
import { currentAccountId, dropSession, saveSession } from './session';

export async function startSession(session: Session): Promise<void> {
  await saveSession(session);
  void invalidate();
}

/** Removes the session and all else that this device holds of the account. */
export async function forgetAccount(): Promise<void> {
  const accountId = currentAccountId();
  await dropSession();
  await wipeAccountStorage(accountId);
}

/** Works offline too: the token is then forgotten here, and lapses on the server. */
export async function signOut(): Promise<void> {
  api(accountCalls.signOut).catch(() => undefined);
  await forgetAccount();
}
