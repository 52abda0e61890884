import { createCodedError, installNativeModule } from './installNativeModule';

// The values of SecureStoreAccessible in the Swift source.
const ACCESSIBILITY = { AFTER_FIRST_UNLOCK: 0, AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, WHEN_UNLOCKED: 5 };

const items = new Map<string, { value: string; accessibility: number }>();

export const keychain: { lockState: 'unlocked' | 'locked' | 'neverUnlocked' } = { lockState: 'unlocked' };

installNativeModule('ExpoSecureStore', {
  ...ACCESSIBILITY,
  async setValueWithKeyAsync(value: string, key: string, { keychainAccessible = ACCESSIBILITY.WHEN_UNLOCKED }) {
    items.set(key, { value, accessibility: keychainAccessible });
  },
  async getValueWithKeyAsync(key: string) {
    const item = items.get(key);
    const needsUnlock = keychain.lockState === 'locked' && item?.accessibility === ACCESSIBILITY.WHEN_UNLOCKED;
    if (needsUnlock || keychain.lockState === 'neverUnlocked') throw createCodedError('ERR_KEY_CHAIN');
    return item?.value ?? null;
  },
  async deleteValueWithKeyAsync(key: string) {
    items.delete(key);
  },
});

beforeEach(() => {
  items.clear();
  keychain.lockState = 'unlocked';
});
