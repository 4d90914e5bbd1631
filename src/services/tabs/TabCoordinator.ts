/** Coordinates the browser tabs that share one storage. */
export type TabCoordinator = {
  /** Runs `task` while no other tab runs one. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result>;
  notifyOtherTabs(): void;
  onNotification(listener: () => void): void;
};
