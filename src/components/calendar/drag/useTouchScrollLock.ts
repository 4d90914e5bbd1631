/** On a phone, an active gesture keeps the scroll view from scrolling by itself. */
export function useTouchScrollLock(_isLocked: boolean): void {}
