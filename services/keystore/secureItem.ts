import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from "expo-secure-store";

const KEY = "lock-record";

// The default setting travels in backups.
const OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secureItem = {
  read: (): Promise<string | null> => getItemAsync(KEY, OPTIONS),
  write: (text: string): Promise<void> => setItemAsync(KEY, text, OPTIONS),
  erase: (): Promise<void> => deleteItemAsync(KEY, OPTIONS),
};
