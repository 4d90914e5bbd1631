import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { initialWindowMetrics, useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/theme/tokens';

import { SheetContent } from './SheetContent';
import { SheetContext } from './SheetContext';
import { SheetBackground, SheetFooter, SheetHeader } from './SheetParts';
import { useUnloadPrompt } from '../../browserNavigation';
import { DialogOutlet, useDialog } from '../dialog/DialogProvider';
import { useModalKeyboardMargin } from '../keyboard/modalKeyboard';
import { Overlay } from '../overlay/Overlay';
import { Scrim } from '../overlay/Scrim';

const OPEN_ANIMATION = { duration: 220, easing: Easing.out(Easing.cubic) };
const CLOSE_ANIMATION = { duration: 140, easing: Easing.in(Easing.quad) };

export type SheetHandle = {
  /** Slides the sheet out without asking. `afterClose` runs once the sheet has unmounted. */
  close: (afterClose?: () => void) => void;
};

type Closing = { afterClose?: () => void; keyboardMargin: number | undefined };

type SheetProps = {
  ref?: Ref<SheetHandle>;
  title: string;
  /** Called once the sheet has left the screen. The parent must then unmount it. */
  onClose: () => void;
  /** While true, the user confirms before the sheet closes. */
  isDirty?: boolean;
  /** Fixed below the content and above the keyboard. */
  footer?: ReactNode;
  /** A sheet that opens over this one must be among its children. */
  children: ReactNode;
};

/** A modal bottom sheet that is open while mounted: `{isOpen && <Sheet … />}`. */
export function Sheet({ ref, title, onClose, isDirty = false, footer, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  // A banner above the screen takes its top inset, but a sheet covers the whole window.
  const topInset = Math.max(insets.top, initialWindowMetrics?.insets.top ?? 0);
  const keyboardMargin = useModalKeyboardMargin();
  const { confirmDiscard } = useDialog();
  const bottomSheetRef = useRef<BottomSheet>(null);
  const hasOpenedRef = useRef(false);
  const [closing, setClosing] = useState<Closing | null>(null);
  const [isVisible, setIsVisible] = useState(true);
  const [footerHeight, setFooterHeight] = useState(sizes.button + spacing.lg + insets.bottom);
  const animatedIndex = useSharedValue(-1);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  // BottomSheet does not retarget a forced close when its container resizes.
  const marginBottom = closing ? closing.keyboardMargin : keyboardMargin;

  function close(afterClose?: () => void) {
    setClosing((current) => current ?? { afterClose, keyboardMargin });
    Keyboard.dismiss();
    // BottomSheet ignores a close that precedes its first layout.
    if (hasOpenedRef.current) bottomSheetRef.current?.forceClose(CLOSE_ANIMATION);
    else setIsVisible(false);
  }

  function handleIndexChange(index: number) {
    hasOpenedRef.current = index >= 0;
  }

  function handleSlideOut() {
    Keyboard.dismiss();
    setIsVisible(false);
  }

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) close();
  }

  useImperativeHandle(ref, () => ({ close }));
  useUnloadPrompt(isDirty && !closing);

  // Runs on unmount, because saving can remove the sheet's parent before the slide has ended.
  useEffect(() => () => closing?.afterClose?.(), [closing]);

  return (
    <Overlay label={title} isVisible={isVisible} onRequestClose={requestClose} onDismiss={onClose}>
      <GestureHandlerRootView style={styles.root}>
        <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
          <Scrim onPress={requestClose} />
        </Animated.View>
        <View style={[styles.column, { marginBottom }]} onAccessibilityEscape={requestClose}>
          <SheetContext value={{ title, footer, requestClose, setFooterHeight }}>
            <BottomSheet
              ref={bottomSheetRef}
              // An attached sheet is clipped by its container, which a browser scrolls on focus.
              detached={Platform.OS === 'web'}
              accessible={null}
              accessibilityRole={null}
              accessibilityLabel={null}
              animatedIndex={animatedIndex}
              animationConfigs={OPEN_ANIMATION}
              topInset={topInset + spacing.md}
              enableOverDrag={false}
              enablePanDownToClose={!isDirty}
              keyboardBlurBehavior="restore"
              backgroundComponent={SheetBackground}
              handleComponent={SheetHeader}
              footerComponent={footer ? SheetFooter : undefined}
              onChange={handleIndexChange}
              onClose={handleSlideOut}
            >
              <SheetContent bottomInset={footer ? footerHeight : insets.bottom}>
                {children}
              </SheetContent>
            </BottomSheet>
          </SheetContext>
        </View>
        {closing && <View style={StyleSheet.absoluteFill} />}
        <DialogOutlet isClosing={closing !== null || !isVisible} />
      </GestureHandlerRootView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
});
