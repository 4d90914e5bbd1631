import { useEffect } from 'react';

function hasTypedText(target: EventTarget | null): boolean {
  return (
    (target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement) &&
    target.value !== ''
  );
}

/** Binds Ctrl+Z and Cmd+Z to `onUndo`, except where they would undo typing. */
export function useUndoShortcut(onUndo: (() => void) | null): void {
  useEffect(() => {
    function handleKeyDown(event: KeyboardEvent) {
      const isUndo = event.key === 'z' && (event.ctrlKey || event.metaKey) && !event.shiftKey;
      if (!onUndo || !isUndo || event.repeat || hasTypedText(event.target)) return;
      event.preventDefault();
      onUndo();
    }

    document.addEventListener('keydown', handleKeyDown, true);
    return () => document.removeEventListener('keydown', handleKeyDown, true);
  }, [onUndo]);
}
