/** Stops the click that a browser fires at the end of the long press or drag in progress. */
export function suppressReleaseClick(): void {
  const controller = new AbortController();
  const options = { capture: true, signal: controller.signal };

  // A click from the keyboard has a `detail` of 0.
  function stopClick(event: MouseEvent) {
    if (event.detail > 0) event.stopPropagation();
    controller.abort();
  }

  document.addEventListener('click', stopClick, options);
  document.addEventListener('pointerdown', () => controller.abort(), options);
}
