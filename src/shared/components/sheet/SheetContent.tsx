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
  const paddingBottom = bottomInset + spacing.md;

  // The keyboard shrinks a tall sheet. Only a browser then scrolls to the input by itself.
  function revealFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (!contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_x, y, _width, height) => {
        const offset = y + height + paddingBottom - layout.height;
        if (offset > 0) scrollRef.current?.scrollTo({ y: offset, animated: false });
      },
    );
  }

  return (
    <BottomSheetScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={Platform.OS === 'web' ? undefined : revealFocusedInput}
    >
      <View ref={contentRef} style={[styles.content, { paddingBottom }]}>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.md, paddingTop: spacing.xs },
});
