/** Focuses `option` and names its dialog, for which the dropdown library has no prop. */
export function enterOptionList(option: HTMLElement, label: string): void {
  option.closest('[aria-modal]')?.setAttribute('aria-label', label);
  option.focus();
}
