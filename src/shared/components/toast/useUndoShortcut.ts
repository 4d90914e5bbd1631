/** The shortcut exists on the web only. */
export function useUndoShortcut(_onUndo: (() => void) | null): void {}
