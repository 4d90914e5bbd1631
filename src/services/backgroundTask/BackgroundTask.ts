/** A task that the system runs periodically, also while the app is closed. */
export type BackgroundTask = {
  /** Must be called while the entry file is evaluated, because the system may mount no views. */
  register(task: () => Promise<void>): Promise<void>;
};
