import type {KeyValueStorage} from '../services/KeyValueStorage';

/** Facts that last until the app is uninstalled, whichever account is signed in. */
type InstallationFlag = 'hasRequestedNotifications' | 'hasSavedTokens';

export async function getInstallationFlag(
  storage: KeyValueStorage,
  flag: InstallationFlag,
): Promise<boolean> {
  const key = getStorageKey(flag);
  const entries = await storage.getMany([key]);
  return entries[key] === 'true';
}

export function setInstallationFlag(
  storage: KeyValueStorage,
  flag: InstallationFlag,
): Promise<void> {
  return storage.setMany({[getStorageKey(flag)]: 'true'});
}

function getStorageKey(flag: InstallationFlag): string {
  return `installation/${flag}`;
}
