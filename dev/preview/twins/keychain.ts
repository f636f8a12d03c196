import { device } from './device';

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly',
};

export async function setGenericPassword(_username: string, password: string): Promise<object> {
  device.setState({ keychain: password });
  return { storage: 'keychain' };
}

export async function getGenericPassword(): Promise<false | { password: string }> {
  const { keychain, isKeychainReadable } = device.getState();
  if (!isKeychainReadable) throw new Error('The keychain item could not be decrypted.');
  return keychain !== null && { password: keychain };
}

export async function resetGenericPassword(): Promise<boolean> {
  device.setState({ keychain: null });
  return true;
}
