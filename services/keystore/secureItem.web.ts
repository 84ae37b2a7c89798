const KEY = "lock-record";

// Browsers have no keystore. This is at least outside the database.
export const secureItem = {
  read: async (): Promise<string | null> => localStorage.getItem(KEY),
  write: async (text: string): Promise<void> => localStorage.setItem(KEY, text),
  erase: async (): Promise<void> => localStorage.removeItem(KEY),
};
