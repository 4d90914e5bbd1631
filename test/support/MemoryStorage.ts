import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import { sumBy } from '@domain/collections';

const MAX_VALUE_BYTES = 1_000_000;

/** As weak as a phone's storage: a batch is applied key by key, as UTF-8, up to 1 MB a value. */
export class MemoryStorage implements KeyValueStorage {
  readonly values: Map<string, string>;
  capacityBytes = Infinity;
  isReadable = true;
  /** Runs before each key is written or removed. Throwing interrupts the batch. */
  beforeChange: (key: string, value?: string) => void = () => {};

  constructor(entries: Iterable<[string, string]> = []) {
    this.values = new Map(entries);
  }

  getUsedBytes(): number {
    return sumBy([...this.values.values()], (value) => Buffer.byteLength(value));
  }

  /** The keys whose values contain `text`. */
  findKeys(text: string): string[] {
    return [...this.values].filter(([, value]) => value.includes(text)).map(([key]) => key);
  }

  async getMany(keys: string[]) {
    if (!this.isReadable) throw new Error('Storage is unreadable');
    return keys.map((key) => this.values.get(key) ?? null);
  }

  async setMany(entries: [string, string][]) {
    for (const [key, value] of entries) {
      const bytes = Buffer.from(value);
      if (bytes.length > MAX_VALUE_BYTES) throw new Error(`${key} has ${bytes.length} bytes`);
      if (
        this.capacityBytes < Infinity &&
        this.getUsedBytes() + bytes.length > this.capacityBytes
      ) {
        throw new Error('Storage is full');
      }
      this.beforeChange(key, value);
      this.values.set(key, bytes.toString());
    }
  }

  async removeMany(keys: string[]) {
    for (const key of keys) {
      this.beforeChange(key);
      this.values.delete(key);
    }
  }

  async listKeys() {
    return [...this.values.keys()];
  }
}
