/** An integer, so that the edges of adjacent views fall on whole pixels. */
const PIXEL_RATIO = 4;

/** Renders `view` to a PNG and returns its data URI. On the web, a view's ref is its element. */
export async function captureView(view: HTMLElement): Promise<string> {
  const { default: html2canvas } = await import('html2canvas');
  const canvas = await html2canvas(view, {
    scale: PIXEL_RATIO,
    backgroundColor: getComputedStyle(view).backgroundColor,
    logging: false,
  });
  return canvas.toDataURL('image/png');
}
