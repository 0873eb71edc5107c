// Replaces react-native-keychain, which resolves false for an empty service.

interface Options {
  service: string;
}

const items = new Map<string, {username: string; password: string}>();

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
    'AccessibleAfterFirstUnlockThisDeviceOnly',
};

export async function getGenericPassword({service}: Options) {
  return items.get(service) ?? false;
}

export async function setGenericPassword(
  username: string,
  password: string,
  {service}: Options,
) {
  items.set(service, {username, password});
  return {service};
}

export async function resetGenericPassword({service}: Options) {
  items.delete(service);
  return true;
}
