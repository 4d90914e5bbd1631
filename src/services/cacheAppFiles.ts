/** A phone build already contains its files. */
export function cacheAppFiles(): void {}
