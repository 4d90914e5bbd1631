/** A file that cannot be imported at all. `message` is shown to the user and names the cause. */
export class ImportError extends Error {
  override name = 'ImportError';
}
