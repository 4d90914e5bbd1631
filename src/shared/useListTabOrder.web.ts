import { useEffect, type RefObject } from 'react';

const ROW_SELECTOR = '[data-row-index]';

export function getTabOrderProps(rowIndex: number) {
  return { dataSet: { rowIndex } };
}

function getRowIndex(element: Element): number {
  return Number(element.closest<HTMLElement>(ROW_SELECTOR)?.dataset.rowIndex);
}

function listTabStops(): HTMLElement[] {
  const elements = document.querySelectorAll<HTMLElement>('input, textarea, [tabindex]');
  return [...elements].filter((element) => element.tabIndex >= 0 && element.offsetParent !== null);
}

/** Makes Tab follow the visible order of a list's rows, which recycling detaches from DOM order. */
export function useListTabOrder(listRef: RefObject<HTMLElement | null>): void {
  useEffect(() => {
    function isInRow(element: Element): boolean {
      return listRef.current?.contains(element.closest(ROW_SELECTOR)) ?? false;
    }

    function moveFocus(event: KeyboardEvent) {
      if (event.key !== 'Tab' || !(event.target instanceof HTMLElement)) return;
      const { target } = event;
      // A radio group is one tab stop.
      const radioGroup = target.closest('[role=radiogroup]');
      const stops = listTabStops().filter((stop) => stop === target || !radioGroup?.contains(stop));
      const rowStops = stops
        .filter(isInRow)
        .sort((left, right) => getRowIndex(left) - getRowIndex(right));
      const orderedStops = stops.map((stop) => (isInRow(stop) ? rowStops.shift() : stop));
      const index = orderedStops.indexOf(target);
      const nextStop = orderedStops[index + (event.shiftKey ? -1 : 1)];
      if (index < 0 || !nextStop || !(isInRow(target) || isInRow(nextStop))) return;

      event.preventDefault();
      nextStop.focus();
    }

    document.addEventListener('keydown', moveFocus, true);
    return () => document.removeEventListener('keydown', moveFocus, true);
  }, [listRef]);
}
