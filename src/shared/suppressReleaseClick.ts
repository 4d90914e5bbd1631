/** On a phone, a long press or a drag cancels the press by itself. */
export function suppressReleaseClick(): void {}
