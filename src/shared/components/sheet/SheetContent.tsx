import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, type ReactNode } from 'react';
import { Platform, StyleSheet, TextInput, View, type LayoutChangeEvent } from 'react-native';

import { spacing } from '@/theme/tokens';

type SheetContentProps = {
  /** The height that the footer or the system's home bar covers. */
  bottomInset: number;
  children: ReactNode;
};

export function SheetContent({ bottomInset, children }: SheetContentProps) {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);
  const inputOffsetRef = useRef(0);
  const paddingBottom = bottomInset + spacing.md;

  // The keyboard shrinks a tall sheet, and suggestions push its input down. Only a browser then
  // scrolls to the input by itself.
  function revealFocusedInput() {
    if (Platform.OS === 'web' || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_x, y, _width, height) => {
        const offset = y + height + paddingBottom - viewportHeightRef.current;
        if (offset === inputOffsetRef.current) return;
        inputOffsetRef.current = offset;
        if (offset > 0) scrollRef.current?.scrollTo({ y: offset, animated: false });
      },
    );
  }

  function handleViewportLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    viewportHeightRef.current = layout.height;
    inputOffsetRef.current = 0;
    revealFocusedInput();
  }

  return (
    <BottomSheetScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={handleViewportLayout}
    >
      <View
        ref={contentRef}
        onLayout={revealFocusedInput}
        style={[styles.content, { paddingBottom }]}
      >
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.md, paddingTop: spacing.xs },
});
