import type {SecretStore} from '../../services/device';

/** Also replaces an unreadable value: a transfer to a new Android device copies it without its encryption key. */
export async function getOrCreateSecret(
  secretStore: SecretStore,
  key: string,
  createValue: () => string,
): Promise<string> {
  const [stored] = await Promise.allSettled([secretStore.getSecret(key)]);
  if (stored.status === 'fulfilled' && stored.value) {
    return stored.value;
  }
  const value = createValue();
  await secretStore.setSecret(key, value);
  return value;
}
