import type { KeyValueStore } from './ports';

/** JSON values of one kind, a key each, so that no write touches another's value. */
export interface Shelf<Value> {
  ids(): Promise<string[]>;
  read(id: string): Promise<Value | null>;
  readAll(): Promise<Value[]>;
  write(id: string, value: Value): Promise<void>;
  remove(id: string): Promise<void>;
}

/** For storage that only saves a fetch or a resend, and whose failure must not stop the chat. */
export function bestEffort<Result>(operation: Promise<Result>): Promise<Result | undefined> {
  return operation.catch(() => undefined);
}

const FORMAT_VERSION = 1;

/** Everything that one scope keeps on the device. */
export class Locker {
  private readonly prefix: string;
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStore,
    scope: string,
  ) {
    this.prefix = `live-chat|${FORMAT_VERSION}|${scope}|`;
  }

  shelf<Value>(name: string): Shelf<Value> {
    const prefix = `${this.prefix}${name}|`;
    const shelf: Shelf<Value> = {
      ids: async () => (await this.keys(prefix)).map((key) => key.slice(prefix.length)),
      read: async (id) => JSON.parse((await this.storage.getItem(prefix + id)) ?? 'null') as Value,
      readAll: async () => {
        // One damaged value must not hide the others.
        const reads = (await shelf.ids()).map((id) => bestEffort(shelf.read(id)));
        return (await Promise.all(reads)).flatMap((value) => value ?? []);
      },
      write: async (id, value) => {
        if (this.isClosed) throw new Error('The client has stopped');
        await this.storage.setItem(prefix + id, JSON.stringify(value));
      },
      remove: (id) => this.storage.removeItem(prefix + id),
    };
    return shelf;
  }

  /** Refuses later writes, so that a late answer cannot bring back what was wiped. */
  close(): void {
    this.isClosed = true;
  }

  async wipe(): Promise<void> {
    await Promise.all((await this.keys(this.prefix)).map((key) => this.storage.removeItem(key)));
  }

  private async keys(prefix: string): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }
}
