import { createStore, type UseStore } from 'idb-keyval';

const database = createStore('live-chat', 'bubble');

/** Undefined where the browser forbids IndexedDB, so each caller must be able to do without. */
export async function tryDatabase<Result>(
  operation: (store: UseStore) => Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await operation(database);
  } catch {
    return undefined;
  }
}
