import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SwipeSurface } from '@/shared/components/SwipeSurface';
import { playHaptic } from '@/shared/haptics';

const TURN_DISTANCE = 48;
const SLIDE_DURATION_MS = 220;

/** `offset` is the number of pages by which this one follows the current page. */
type Page = { key: string; offset: number; content: ReactNode };

type SwipePagerProps = { pages: readonly Page[]; height: number; onTurn: (step: number) => void };

/** A row of pages that follows the finger. The adjacent pages mount with the first drag. */
export function SwipePager({ pages, height, onTurn }: SwipePagerProps) {
  const windowWidth = useWindowDimensions().width;
  // The first layout event follows the first paint, and a width of 0 would refuse a drag until then.
  const [width, setWidth] = useState(windowWidth);
  const [hasDragged, setHasDragged] = useState(false);
  const [isDragging, setIsDragging] = useState(false);
  // A swipe leaves the pages in place and slides the surface. Any other turn moves the pages.
  const [swipedPageCount, setSwipedPageCount] = useState(0);
  const restOffset = -swipedPageCount * width;
  const mountedPages = hasDragged ? pages : pages.filter(({ offset }) => offset === 0);

  function startDrag() {
    setHasDragged(true);
    setIsDragging(true);
  }

  function endDrag(offset: number) {
    setIsDragging(false);
    const distance = offset - restOffset;
    if (Math.abs(distance) < TURN_DISTANCE) return;
    const step = -Math.sign(distance);
    playHaptic('selection');
    setSwipedPageCount(swipedPageCount + step);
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
        <View style={{ height }}>
          {mountedPages.map(({ key, offset, content }) => (
            <View
              key={key}
              aria-hidden={offset !== 0}
              style={[
                styles.page,
                { transform: [{ translateX: `${(swipedPageCount + offset) * 100}%` }] },
              ]}
            >
              {content}
            </View>
          ))}
        </View>
      </SwipeSurface>
    </View>
  );
}

// A browser scrolls a `hidden` box to reveal a focused or found element, which would shift the pages.
const WEB_CLIP: object = { overflow: 'clip' };

const styles = StyleSheet.create({
  viewport: Platform.OS === 'web' ? WEB_CLIP : { overflow: 'hidden' },
  page: { position: 'absolute', width: '100%' },
});
