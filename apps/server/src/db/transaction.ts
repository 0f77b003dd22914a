import type { Db, Tx } from './database';

const commitCallbacks = new WeakMap<Tx, Set<() => void>>();

/** Runs `work` in a transaction. Use only `tx` inside: on SQLite, `db` would wait for ever. */
export async function transact<Result>(db: Db, work: (tx: Tx) => Promise<Result>): Promise<Result> {
  const callbacks = new Set<() => void>();
  const result = await db.transaction().execute((tx) => {
    commitCallbacks.set(tx, callbacks);
    return work(tx);
  });
  for (const callback of callbacks) callback();
  return result;
}

/** Calls back once the transaction has committed, and never if it rolls back. */
export function afterCommit(tx: Tx, callback: () => void): void {
  const callbacks = commitCallbacks.get(tx);
  if (!callbacks) throw new Error('afterCommit needs a transaction that transact() began');
  callbacks.add(callback);
}
