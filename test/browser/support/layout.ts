import { sizes } from '../../../src/theme/tokens';

const TARGET_SELECTOR = ['button', 'checkbox', 'radio', 'switch', 'tab']
  .map((role) => `[role="${role}"]`)
  .join();

// The functions that take elements run in the browser, so they may use nothing from this module.

function listSmallTargets(targets, minSize) {
  return targets
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
    .map((target) => `Small target: ${target.ariaLabel ?? target.textContent}`);
}

/** Compares each target with the next one, if they are equal cells of one row. */
function listOverlappingTargets(targets) {
  const boxes = targets.map((target) => target.getBoundingClientRect());
  return targets
    .filter((_target, index) => {
      const [box, nextBox] = boxes.slice(index);
      return (
        nextBox?.top === box.top && nextBox.width === box.width && nextBox.left < box.right - 1
      );
    })
    .map((target) => `Overlapping target: ${target.ariaLabel ?? target.textContent}`);
}

function listBrokenWords(root) {
  const faults = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    // An e-mail address can be wider than the screen.
    if (node.textContent.includes('@')) continue;
    for (const { 0: word, index } of node.textContent.matchAll(/[\p{L}\p{N}]+/gu)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
      if (lineTops.size > 1) faults.push(`Line break inside a word: ${word}`);
    }
  }
  return faults;
}

/** Small or overlapping touch targets and broken words, in the top dialog or else on the page. */
export async function listLayoutFaults(page) {
  const root = page.locator('body, [role="dialog"]').last();
  const targets = root.locator(TARGET_SELECTOR).filter({ visible: true });
  return [
    ...(await targets.evaluateAll(listSmallTargets, sizes.touchTarget)),
    ...(await targets.evaluateAll(listOverlappingTargets)),
    ...(await root.evaluate(listBrokenWords)),
  ];
}
