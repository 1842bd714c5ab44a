import type { KeyValueStorage } from '@/storage/stored-value';

export class FakeStorage implements KeyValueStorage {
  isWriteFailing = false;
  readonly items = new Map<string, string>();

  async getItem(key: string) {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    if (this.isWriteFailing) throw new Error('FakeStorage.isWriteFailing is true');
    this.items.set(key, value);
  }

  async removeItem(key: string) {
    this.items.delete(key);
  }

  async getAllKeys() {
    return [...this.items.keys()];
  }
}
