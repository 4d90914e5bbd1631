/** Focuses `option` and names its dialog, for which the dropdown library has no prop. */
export function enterOptionList(option: HTMLElement, label: string): void {
  const dialog = option.closest('[aria-modal]');
  dialog?.setAttribute('aria-label', label);
  // The library's tap-to-dismiss wrappers would be tab stops without a role or a name.
  for (const wrapper of dialog?.querySelectorAll('[tabindex]:not([role])') ?? []) {
    wrapper.removeAttribute('tabindex');
  }
  option.focus();
}
