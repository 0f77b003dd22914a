import type { KeyValueStore } from '@live-chat/sync';

/* eslint-disable @typescript-eslint/require-await -- `async` turns what storage throws into a rejection. */

function inLocalStorage(): KeyValueStore {
  const probe = 'live-chat:probe';
  localStorage.setItem(probe, '');
  localStorage.getItem(probe);
  localStorage.removeItem(probe);
  return {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
    getAllKeys: async () => Object.keys(localStorage),
  };
}

function inMemory(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}

/** Where the browser forbids storage, the chat lasts as long as the page. */
export function openStorage(): KeyValueStore {
  try {
    return inLocalStorage();
  } catch {
    return inMemory();
  }
}
