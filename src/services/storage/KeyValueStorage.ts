/** Each key is written atomically. A batch is not: a crash may leave any subset of it applied. */
export type KeyValueStorage = {
  /** Resolves to one value per key, in order, with null for a missing key. */
  getMany(keys: string[]): Promise<(string | null)[]>;
  setMany(entries: [key: string, value: string][]): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  listKeys(): Promise<readonly string[]>;
};
