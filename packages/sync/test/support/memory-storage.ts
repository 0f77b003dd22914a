import type { KeyValueStore } from '../../src';

export class MemoryStorage implements KeyValueStore {
  readonly values = new Map<string, string>();
  readonly writtenKeys: string[] = [];
  isFull = false;

  async getItem(key: string) {
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    if (this.isFull) throw new Error('Storage is full');
    this.writtenKeys.push(key);
    this.values.set(key, value);
  }

  async removeItem(key: string) {
    this.values.delete(key);
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }
}
