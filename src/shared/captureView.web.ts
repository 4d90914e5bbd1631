const OUTPUT_WIDTH = 1080;

/** Renders `view` to a PNG and returns its data URI. On the web, a view's ref is its element. */
export async function captureView(view: HTMLElement): Promise<string> {
  const { default: html2canvas } = await import('html2canvas');
  const canvas = await html2canvas(view, {
    scale: OUTPUT_WIDTH / view.offsetWidth,
    logging: false,
  });
  return canvas.toDataURL('image/png');
}
