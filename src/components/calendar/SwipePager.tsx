import { use, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SwipeSurface } from '@/shared/components/SwipeSurface';
import { playHaptic } from '@/shared/haptics';
import { WeekStartContext } from '@/shared/WeekStartContext';
import { addPages, getPageStart, type CalendarView } from '@domain/calendar/pages';
import type { LocalDate } from '@domain/dates/localDate';

import { DragStateContext } from './drag/DragContext';

const TURN_DISTANCE = 48;
const SLIDE_DURATION_MS = 220;

/** In a browser, `inert` keeps Tab from entering the page. */
const HIDDEN_PAGE_PROPS = { 'aria-hidden': true, ...(Platform.OS === 'web' && { inert: true }) };

type SwipePagerProps = {
  view: CalendarView;
  selectedDate: LocalDate;
  /** Receives the first date of a week or month. */
  renderPage: (start: LocalDate) => ReactNode;
  onTurn: (step: number) => void;
};

/**
 * A row of pages that follows the finger. The adjacent pages mount with a drag. A turn without a
 * swipe unmounts them, and gives the current page a new `start`, so that its views are reused.
 */
export function SwipePager({ view, selectedDate, renderPage, onTurn }: SwipePagerProps) {
  const currentStart = getPageStart(selectedDate, view, use(WeekStartContext));
  const windowWidth = useWindowDimensions().width;
  // The first layout event follows the first paint, and a width of 0 would refuse a drag until then.
  const [width, setWidth] = useState(windowWidth);
  const [draggedStart, setDraggedStart] = useState<LocalDate | null>(null);
  const [isDragging, setIsDragging] = useState(false);
  // A swipe leaves the pages in place and slides the surface.
  const [swipedPageCount, setSwipedPageCount] = useState(0);
  const restOffset = -swipedPageCount * width;
  const pageOffsets = draggedStart === currentStart ? [-1, 0, 1] : [0];

  function startDrag() {
    setDraggedStart(currentStart);
    setIsDragging(true);
  }

  function endDrag(offset: number) {
    setIsDragging(false);
    const distance = offset - restOffset;
    if (Math.abs(distance) < TURN_DISTANCE) return;
    const step = -Math.sign(distance);
    playHaptic('selection');
    setSwipedPageCount(swipedPageCount + step);
    setDraggedStart(addPages(currentStart, view, step));
    onTurn(step);
  }

  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.viewport}
    >
      <SwipeSurface
        minOffset={restOffset - width}
        maxOffset={restOffset + width}
        restOffset={isDragging ? null : restOffset}
        slideDurationMs={SLIDE_DURATION_MS}
        onDragStart={startDrag}
        onDragEnd={endDrag}
      >
        {pageOffsets.map((offset) => {
          const position = swipedPageCount + offset;
          return (
            <Page key={position} position={position} isCurrent={offset === 0}>
              {renderPage(addPages(currentStart, view, offset))}
            </Page>
          );
        })}
      </SwipeSurface>
    </View>
  );
}

type PageProps = { position: number; isCurrent: boolean; children: ReactNode };

/** The current page sets the pager's height. The others are clipped, so they accept no drop. */
function Page({ position, isCurrent, children }: PageProps) {
  const drag = use(DragStateContext);
  return (
    <View
      {...(!isCurrent && HIDDEN_PAGE_PROPS)}
      style={[!isCurrent && styles.adjacent, { transform: [{ translateX: `${position * 100}%` }] }]}
    >
      <DragStateContext value={isCurrent ? drag : null}>{children}</DragStateContext>
    </View>
  );
}

// A browser scrolls a `hidden` box to reveal a focused or found element, which would shift the pages.
const WEB_CLIP: object = { overflow: 'clip' };

const styles = StyleSheet.create({
  viewport: Platform.OS === 'web' ? WEB_CLIP : { overflow: 'hidden' },
  adjacent: { position: 'absolute', top: 0, width: '100%' },
});
