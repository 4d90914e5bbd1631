import { useFocusEffect, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { createContext, use, useCallback, type ReactNode, type Ref } from 'react';
import { Platform, View, type ScrollView, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BarScope } from '@/theme/BarScope';
import { applyOpacity, darkColors } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { DarkThemeScope } from '@/theme/ThemeProvider';
import { sizes, spacing } from '@/theme/tokens';

import { useDoubleTapGuard } from '../doubleTap/DoubleTapGuard';
import { useBottomInset } from '../useBottomInset';
import { useIsKeyboardVisible } from './keyboard/useIsKeyboardVisible';
import { ToastOutlet } from './toast/ToastOutlet';

const ScrollPaddingContext = createContext(0);

/** Sets the browser tab's title while the calling screen is focused. */
function useDocumentTitle(title: string): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'web') document.title = `${title} · Waylight`;
    }, [title]),
  );
}

/** The bottom padding with which a list inside a `Screen` scrolls clear of floating controls. */
export function useScrollPadding(): number {
  return use(ScrollPaddingContext);
}

type ScreenProps = {
  /** The document title on the web. */
  title: string;
  /** Fixed above the content. */
  header?: ReactNode;
  /** `night` is dark in both themes, for content that begins with a night sky. */
  headerVariant?: 'plain' | 'night';
  /** Art above the content. It has no side padding and extends under the status bar. */
  hero?: ReactNode;
  /** Fixed below the content and above the keyboard. */
  footer?: ReactNode;
  footerVariant?: 'plain' | 'panel';
  /** A button over the lower right corner of the content. */
  floating?: ReactNode;
  /** Pass false when the content scrolls itself, as `CardList` does. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function Screen({
  title,
  header,
  headerVariant = 'plain',
  hero,
  footer,
  footerVariant = 'plain',
  floating,
  isScrollable = true,
  scrollRef,
  contentStyle,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowInset = useBottomInset();
  const bottomInset = useIsKeyboardVisible() ? 0 : windowInset;
  const contentInset = footer ? 0 : bottomInset;
  const scrollPadding = contentInset + spacing.lg + (floating ? sizes.button : 0);
  const isNightHeader = headerVariant === 'night';
  const coversStatusBar = Boolean(hero) || isNightHeader;
  const headerColumn = header ? (
    <View style={[styles.column, styles.header]}>
      <BarScope>{header}</BarScope>
    </View>
  ) : null;
  const safeArea = {
    paddingTop: coversStatusBar ? 0 : insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  useDocumentTitle(title);
  useDoubleTapGuard();

  // With the keyboard open, a scrollable screen scrolls its input into view. Any other shrinks.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      enabled={!isScrollable}
      role="main"
      style={[styles.page, safeArea]}
    >
      {isNightHeader ? (
        <View style={[styles.nightHeader, { paddingTop: insets.top }]}>
          <DarkThemeScope>{headerColumn}</DarkThemeScope>
        </View>
      ) : (
        headerColumn
      )}
      <View style={styles.fill}>
        {isScrollable ? (
          <KeyboardAwareScrollView
            // The library's ref is a ScrollView with one more method.
            ref={scrollRef as Ref<KeyboardAwareScrollViewRef>}
            bottomOffset={footer ? 2 * sizes.button + spacing.md : sizes.button}
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.grow, { paddingBottom: scrollPadding }]}
          >
            {hero ? <View style={[styles.column, styles.hero]}>{hero}</View> : null}
            <View style={[styles.column, styles.grow, contentStyle]}>{children}</View>
          </KeyboardAwareScrollView>
        ) : (
          <View style={[styles.column, styles.fill, contentStyle]}>
            <ScrollPaddingContext value={scrollPadding}>{children}</ScrollPaddingContext>
          </View>
        )}
        <KeyboardStickyView
          enabled={isScrollable}
          style={[styles.column, styles.overlay, { bottom: contentInset + spacing.ms }]}
        >
          <ToastOutlet />
          {floating ? (
            <View style={styles.floating}>
              <BarScope>{floating}</BarScope>
            </View>
          ) : null}
        </KeyboardStickyView>
      </View>
      {coversStatusBar && <StatusBarShade />}
      {footer ? (
        <KeyboardStickyView
          enabled={isScrollable}
          style={[
            styles.column,
            styles[footerVariant],
            { paddingBottom: bottomInset + spacing.ms },
          ]}
        >
          <BarScope>{footer}</BarScope>
        </KeyboardStickyView>
      ) : null}
    </KeyboardAvoidingView>
  );
}

/** Keeps the status bar legible over night art, and over the content that scrolls under it. */
function StatusBarShade() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={[styles.shade, { height: insets.top }]}>
      {isFocused && insets.top > 0 && <StatusBar style="light" />}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
  },
  // Above the keyboard of a small phone, a tall footer covers the header instead of overflowing.
  header: { flexShrink: 1 },
  nightHeader: { backgroundColor: darkColors.page },
  hero: { paddingHorizontal: 0 },
  overlay: { position: 'absolute', gap: spacing.sm, pointerEvents: 'box-none' },
  floating: { alignSelf: 'flex-end' },
  plain: { gap: spacing.sm, paddingTop: spacing.ms, backgroundColor: colors.page },
  panel: {
    gap: spacing.xs,
    paddingTop: spacing.ms,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: `0 0 0 1px ${colors.cardBorder}`,
    backgroundColor: colors.card,
  },
  shade: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: applyOpacity(darkColors.page, 0.6),
  },
}));
