import type { SecureStorage } from '@/services/secureStorage';

export interface FakeSecureStorage extends SecureStorage {
  readonly items: Map<string, string>;
  /** While locked every call rejects, as the iOS keychain does before the first unlock. */
  setLocked(isLocked: boolean): void;
}

export function createFakeSecureStorage(): FakeSecureStorage {
  const items = new Map<string, string>();
  let isLocked = false;

  function assertAccessible(key: string): void {
    if (!/^[\w.-]+$/.test(key)) {
      throw new Error(`key may contain only letters, digits, ".", "-" and "_", received "${key}"`);
    }
    if (isLocked) {
      throw new Error('The keychain is locked');
    }
  }

  return {
    items,
    setLocked: (value) => {
      isLocked = value;
    },
    getItem: async (key) => {
      assertAccessible(key);
      return items.get(key) ?? null;
    },
    setItem: async (key, value) => {
      assertAccessible(key);
      items.set(key, value);
    },
    deleteItem: async (key) => {
      assertAccessible(key);
      items.delete(key);
    },
  };
}
